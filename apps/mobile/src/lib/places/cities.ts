import { snapToGrid, type Point } from '@whiskerhood/shared'
import bundled from '../../../assets/cities.json'
import { currentLanguage } from '../../i18n'
import { openCityList, type CityList } from './city-list'

let list: CityList | undefined

/** The world's cities stay one packed string until something first asks for them. */
export const cityList = () => (list ??= openCityList(bundled))

/** The nearest town, if any is near. It goes by the snapped point, so it gives nothing more away. */
export const nameOfPlace = (point: Point) =>
  cityList().nearest(snapToGrid(point))?.name[currentLanguage()]
