import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import House from 'lucide-react-native/icons/house'
import UserRound from 'lucide-react-native/icons/user-round'
import { ScreenBoundary } from '../components/ui/ScreenBoundary'
import { FeedScreen } from '../screens/posts/FeedScreen'
import { ProfileScreen } from '../screens/profile/ProfileScreen'
import { TabBar, type TabLooks } from './TabBar'

const looks: TabLooks = {
  Feed: { icon: House, label: 'feed.title' },
  Profile: { icon: UserRound, label: 'profile.title' },
}

export const tabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} looks={looks} />,
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
  screenOptions: { headerShown: false },
  screens: {
    Feed: { screen: FeedScreen, linking: '' },
    Profile: { screen: ProfileScreen, linking: 'profile' },
  },
})
