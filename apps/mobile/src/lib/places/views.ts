import type { Area, Point } from '@whiskerhood/shared'

export const townAround = ({ lat, lng }: Point): Area => ({ lat, lng, radiusKm: 3 })

export const streetsAround = ({ lat, lng }: Point): Area => ({ lat, lng, radiusKm: 0.8 })
