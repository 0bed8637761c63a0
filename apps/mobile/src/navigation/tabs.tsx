import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import Cat from 'lucide-react-native/icons/cat'
import House from 'lucide-react-native/icons/house'
import MapPin from 'lucide-react-native/icons/map-pin'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import UserRound from 'lucide-react-native/icons/user-round'
import { ScreenBoundary } from '../components/ui/ScreenBoundary'
import { MyCatsScreen } from '../screens/cats/MyCatsScreen'
import { ClinicsScreen } from '../screens/clinics/ClinicsScreen'
import { ListingsScreen } from '../screens/listings/ListingsScreen'
import { FeedScreen } from '../screens/posts/FeedScreen'
import { ProfileScreen } from '../screens/profile/ProfileScreen'
import { TabBar, type TabLooks } from './TabBar'

const looks: TabLooks = {
  Feed: { icon: House, label: 'feed.title' },
  Listings: { icon: MapPin, label: 'listings.title' },
  Clinics: { icon: Stethoscope, label: 'clinics.title' },
  Cats: { icon: Cat, label: 'cats.title' },
  Profile: { icon: UserRound, label: 'profile.title' },
}

export const tabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} looks={looks} />,
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
  screenOptions: { headerShown: false },
  screens: {
    Feed: { screen: FeedScreen, linking: '' },
    Listings: { screen: ListingsScreen, linking: 'listings' },
    Clinics: { screen: ClinicsScreen, linking: 'clinics' },
    Cats: { screen: MyCatsScreen, linking: 'cats' },
    Profile: { screen: ProfileScreen, linking: 'profile' },
  },
})
