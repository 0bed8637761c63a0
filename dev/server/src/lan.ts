import { randomBytes } from 'node:crypto'
import { networkInterfaces } from 'node:os'
import { SettingsError } from '@whiskerhood/backend/settings'

/** The likeliest to be Wi-Fi come first. VPNs and containers favour the last two. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./]

const ownAddresses = () =>
  Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)

/** Where a phone finds this machine. An address on the internet is used only if it is `wanted`. */
export function findLanAddress(wanted: string | undefined, own = ownAddresses()): string {
  const [address] = wanted
    ? own.filter(each => each === wanted)
    : PRIVATE_RANGES.flatMap(range => own.filter(each => range.test(each)))
  if (address) return address

  const problem = wanted ? `the address ${wanted}` : 'an address on a private network'
  const remedy = own.length
    ? `Set LAN_ADDRESS to the one that the phone can reach: ${own.join(', ')}`
    : "Connect it to the phone's network."
  throw new SettingsError(`This machine does not have ${problem}. ${remedy}`)
}

/** The settings that put the server on that network, and on no other. */
export const lanEnvironment = (address: string, port: number) => ({
  HOST: address,
  PUBLIC_URL: `http://${address}:${port}`,
  // Anyone can read the usual development key, and sign the links in mail with it.
  SECRET_KEY: randomBytes(32).toString('hex'),
})
