/** What Metro makes of an asset: its number on a phone, and its address in a browser. */
declare const asset: number | string

export default asset
