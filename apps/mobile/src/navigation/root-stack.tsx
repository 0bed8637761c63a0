import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { ScreenBoundary } from '../components/ui/ScreenBoundary'
import { ChangeEmailScreen } from '../screens/accounts/ChangeEmailScreen'
import { DeleteAccountScreen } from '../screens/accounts/DeleteAccountScreen'
import { PasskeysScreen } from '../screens/accounts/PasskeysScreen'
import { SignInScreen } from '../screens/accounts/SignInScreen'
import { ActivityScreen } from '../screens/alerts/ActivityScreen'
import { CatEditorScreen } from '../screens/cats/CatEditorScreen'
import { CatHealthScreen } from '../screens/cats/CatHealthScreen'
import { DailyLogScreen } from '../screens/cats/DailyLogScreen'
import { VaccinationScreen } from '../screens/cats/VaccinationScreen'
import { WeightScreen } from '../screens/cats/WeightScreen'
import { AlertAreaScreen } from '../screens/listings/AlertAreaScreen'
import { EditListingScreen } from '../screens/listings/EditListingScreen'
import { ListingFormScreen } from '../screens/listings/ListingFormScreen'
import { ListingScreen } from '../screens/listings/ListingScreen'
import { MyListingsScreen } from '../screens/listings/MyListingsScreen'
import { SavedListingsScreen } from '../screens/listings/SavedListingsScreen'
import { ConversationScreen } from '../screens/messages/ConversationScreen'
import { MessagesScreen } from '../screens/messages/MessagesScreen'
import { NewMessageScreen } from '../screens/messages/NewMessageScreen'
import { CaseScreen } from '../screens/moderation/CaseScreen'
import { HiddenItemsScreen } from '../screens/moderation/HiddenItemsScreen'
import { ModerationLogScreen } from '../screens/moderation/ModerationLogScreen'
import { ModerationScreen } from '../screens/moderation/ModerationScreen'
import { ReportQueueScreen } from '../screens/moderation/ReportQueueScreen'
import { SuspendedMembersScreen } from '../screens/moderation/SuspendedMembersScreen'
import { SuspensionScreen } from '../screens/moderation/SuspensionScreen'
import { CityScreen } from '../screens/places/CityScreen'
import { PinScreen } from '../screens/places/PinScreen'
import { ComposeScreen } from '../screens/posts/ComposeScreen'
import { EditCommentScreen } from '../screens/posts/EditCommentScreen'
import { EditPostScreen } from '../screens/posts/EditPostScreen'
import { LikesScreen } from '../screens/posts/LikesScreen'
import { PostScreen } from '../screens/posts/PostScreen'
import { BlockedScreen } from '../screens/profile/BlockedScreen'
import { EditProfileScreen } from '../screens/profile/EditProfileScreen'
import { FollowersScreen, FollowingScreen } from '../screens/profile/FollowsScreen'
import { MemberScreen } from '../screens/profile/MemberScreen'
import { SearchScreen } from '../screens/search/SearchScreen'
import { ConsultationsScreen } from '../screens/settings/ConsultationsScreen'
import { CreditsScreen } from '../screens/settings/CreditsScreen'
import { NotificationsScreen } from '../screens/settings/NotificationsScreen'
import { SettingsScreen } from '../screens/settings/SettingsScreen'
import { UnsentScreen } from '../screens/settings/UnsentScreen'
import { WhatsNewScreen } from '../screens/settings/WhatsNewScreen'
import { MembersOnly } from './MembersOnly'
import { ModeratorsOnly } from './ModeratorsOnly'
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
    Listing: { screen: ListingScreen, linking: 'listings/:id' },
    ListingForm: { screen: ListingFormScreen, linking: 'publish/:kind', options: rising },
    Pin: { screen: PinScreen, options: rising },
    Consultations: { screen: ConsultationsScreen, linking: 'settings/consultations' },
    Credits: { screen: CreditsScreen, linking: 'settings/credits' },
    Post: { screen: PostScreen, linking: 'posts/:id' },
    Settings: { screen: SettingsScreen, linking: 'settings' },
    SignIn: { screen: SignInScreen, options: rising },
    WhatsNew: { screen: WhatsNewScreen, linking: 'settings/whats-new' },
  },
  groups: {
    Members: {
      screenLayout: ({ children }) => <MembersOnly>{children}</MembersOnly>,
      screens: {
        Activity: { screen: ActivityScreen, linking: 'activity' },
        AlertArea: { screen: AlertAreaScreen, linking: 'settings/alert-area', options: rising },
        Blocked: { screen: BlockedScreen, linking: 'settings/blocked' },
        CatEditor: { screen: CatEditorScreen, linking: 'cats/edit/:id?', options: rising },
        CatHealth: { screen: CatHealthScreen, linking: 'cats/:id' },
        ChangeEmail: { screen: ChangeEmailScreen, linking: 'settings/email', options: rising },
        Compose: { screen: ComposeScreen, linking: 'compose', options: rising },
        DailyLog: { screen: DailyLogScreen, options: rising },
        DeleteAccount: { screen: DeleteAccountScreen, linking: 'settings/delete-account' },
        Conversation: {
          screen: ConversationScreen,
          linking: 'messages/:memberId',
          getId: ({ params }) => (params as { memberId: string }).memberId,
        },
        EditComment: { screen: EditCommentScreen, options: rising },
        EditListing: { screen: EditListingScreen, linking: 'listings/:id/edit', options: rising },
        EditPost: { screen: EditPostScreen, options: rising },
        EditProfile: { screen: EditProfileScreen, linking: 'profile/edit', options: rising },
        Followers: { screen: FollowersScreen, linking: 'members/:id/followers' },
        Following: { screen: FollowingScreen, linking: 'members/:id/following' },
        Likes: { screen: LikesScreen, linking: 'posts/:id/likes' },
        Member: { screen: MemberScreen, linking: 'members/:id' },
        Messages: { screen: MessagesScreen, linking: 'messages' },
        MyListings: { screen: MyListingsScreen, linking: 'profile/listings' },
        NewMessage: { screen: NewMessageScreen, linking: 'messages/new' },
        Notifications: { screen: NotificationsScreen, linking: 'settings/notifications' },
        Passkeys: { screen: PasskeysScreen, linking: 'settings/passkeys' },
        SavedListings: { screen: SavedListingsScreen, linking: 'profile/saved' },
        Search: { screen: SearchScreen, linking: 'search' },
        Suspension: { screen: SuspensionScreen, linking: 'suspension' },
        Unsent: { screen: UnsentScreen, linking: 'unsent' },
        Vaccination: { screen: VaccinationScreen, options: rising },
        Weight: { screen: WeightScreen, options: rising },
      },
    },
    Moderators: {
      screenLayout: ({ children }) => <ModeratorsOnly>{children}</ModeratorsOnly>,
      screens: {
        Case: { screen: CaseScreen, linking: 'moderation/reports/:id' },
        HiddenItems: { screen: HiddenItemsScreen, linking: 'moderation/hidden' },
        Moderation: { screen: ModerationScreen, linking: 'moderation' },
        ModerationLog: { screen: ModerationLogScreen, linking: 'moderation/log' },
        ReportQueue: { screen: ReportQueueScreen, linking: 'moderation/reports' },
        SuspendedMembers: { screen: SuspendedMembersScreen, linking: 'moderation/suspended' },
      },
    },
  },
})

type RootStack = typeof rootStack

declare module '@react-navigation/native' {
  interface RootNavigator extends RootStack {}
}
