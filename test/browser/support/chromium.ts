import which from 'which'

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean)

if (!executablePath) throw new Error('Put Chromium on PATH, or name it in CHROMIUM_PATH.')

export const chromiumOptions = {
  executablePath,
  args: ['--disable-background-networking', '--disable-component-update'],
}
