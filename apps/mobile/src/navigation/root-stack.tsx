import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { ScreenBoundary } from '../components/ui/ScreenBoundary'
import { PasskeysScreen } from '../screens/accounts/PasskeysScreen'
import { SignInScreen } from '../screens/accounts/SignInScreen'
import { ActivityScreen } from '../screens/alerts/ActivityScreen'
import { CityScreen } from '../screens/places/CityScreen'
import { PinScreen } from '../screens/places/PinScreen'
import { ComposeScreen } from '../screens/posts/ComposeScreen'
import { EditCommentScreen } from '../screens/posts/EditCommentScreen'
import { EditPostScreen } from '../screens/posts/EditPostScreen'
import { LikesScreen } from '../screens/posts/LikesScreen'
import { PostScreen } from '../screens/posts/PostScreen'
import { NotificationsScreen } from '../screens/settings/NotificationsScreen'
import { SettingsScreen } from '../screens/settings/SettingsScreen'
import { UnsentScreen } from '../screens/settings/UnsentScreen'
import { MembersOnly } from './MembersOnly'
import { RootLayout } from './RootLayout'
import { tabs } from './tabs'

/** Looks like a modal. A real one would cover the app's sheets, dialogs and toasts on iOS. */
const rising = { animation: 'slide_from_bottom' } as const

/** Every screen above the tabs, with its deep link. A screen's props declare its parameters. */
export const rootStack = createNativeStackNavigator({
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
  screenOptions: { headerShown: false },
  screens: {
    Tabs: tabs,
    City: { screen: CityScreen, options: rising },
    Pin: { screen: PinScreen, options: rising },
    Post: { screen: PostScreen, linking: 'posts/:id' },
    Settings: { screen: SettingsScreen, linking: 'settings' },
    SignIn: { screen: SignInScreen, options: rising },
  },
  groups: {
    Members: {
      screenLayout: ({ children }) => <MembersOnly>{children}</MembersOnly>,
      screens: {
        Activity: { screen: ActivityScreen, linking: 'activity' },
        Compose: { screen: ComposeScreen, linking: 'compose', options: rising },
        EditComment: { screen: EditCommentScreen, options: rising },
        EditPost: { screen: EditPostScreen, options: rising },
        Likes: { screen: LikesScreen, linking: 'posts/:id/likes' },
        Notifications: { screen: NotificationsScreen, linking: 'settings/notifications' },
        Passkeys: { screen: PasskeysScreen, linking: 'settings/passkeys' },
        Unsent: { screen: UnsentScreen, linking: 'unsent' },
      },
    },
  },
})

type RootStack = typeof rootStack

declare module '@react-navigation/native' {
  interface RootNavigator extends RootStack {}
}
