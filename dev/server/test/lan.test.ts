import { expect, it } from 'vitest'
import { findLanAddress, lanEnvironment } from '../src/lan'

const [internet, container, vpn, wifi] = ['203.0.113.7', '172.17.0.1', '10.8.0.2', '192.168.1.20']

it('prefers a home network to a VPN or a container', () => {
  expect(findLanAddress(undefined, [internet, container, vpn, wifi])).toBe(wifi)
  expect(findLanAddress(undefined, [internet, container])).toBe(container)
})

it('uses an address on the internet only when it is named', () => {
  expect(() => findLanAddress(undefined, [internet, '172.32.0.1'])).toThrow(/LAN_ADDRESS.*203\.0/)
  expect(findLanAddress(internet, [wifi, internet])).toBe(internet)
})

it("refuses an address that is not this machine's own", () => {
  expect(() => findLanAddress('0.0.0.0', [wifi])).toThrow('does not have the address 0.0.0.0')
  expect(() => findLanAddress(undefined, [])).toThrow("Connect it to the phone's network")
})

it('gives a server on the network a key that nobody has seen', () => {
  expect(lanEnvironment(wifi, 4000).SECRET_KEY).not.toBe(lanEnvironment(wifi, 4000).SECRET_KEY)
})
