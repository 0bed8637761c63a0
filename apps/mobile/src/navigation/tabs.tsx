import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import Cat from 'lucide-react-native/icons/cat'
import House from 'lucide-react-native/icons/house'
import MapPin from 'lucide-react-native/icons/map-pin'
import UserRound from 'lucide-react-native/icons/user-round'
import { ScreenBoundary } from '../components/ui/ScreenBoundary'
import { MyCatsScreen } from '../screens/cats/MyCatsScreen'
import { ListingsScreen } from '../screens/listings/ListingsScreen'
import { FeedScreen } from '../screens/posts/FeedScreen'
import { ProfileScreen } from '../screens/profile/ProfileScreen'
import { TabBar, type TabLooks } from './TabBar'

const looks: TabLooks = {
  Feed: { icon: House, label: 'feed.title' },
  Listings: { icon: MapPin, label: 'listings.tab' },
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
    Cats: { screen: MyCatsScreen, linking: 'cats' },
    Profile: { screen: ProfileScreen, linking: 'profile' },
  },
})
