import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { ScreenBoundary } from '../components/ui/ScreenBoundary'
import { ChangeEmailScreen } from '../screens/accounts/ChangeEmailScreen'
import { DeleteAccountScreen } from '../screens/accounts/DeleteAccountScreen'
import { PasskeysScreen } from '../screens/accounts/PasskeysScreen'
import { SignInScreen } from '../screens/accounts/SignInScreen'
import { ActivityScreen } from '../screens/alerts/ActivityScreen'
import { BadgesScreen } from '../screens/badges/BadgesScreen'
import { BreedDetectorScreen } from '../screens/breeds/BreedDetectorScreen'
import { CatEditorScreen } from '../screens/cats/CatEditorScreen'
import { CatHealthScreen } from '../screens/cats/CatHealthScreen'
import { DailyLogScreen } from '../screens/cats/DailyLogScreen'
import { VaccinationScreen } from '../screens/cats/VaccinationScreen'
import { WeightScreen } from '../screens/cats/WeightScreen'
import { ClinicScreen } from '../screens/clinics/ClinicScreen'
import { EditClinicScreen } from '../screens/clinics/EditClinicScreen'
import { MyRequestsScreen } from '../screens/clinics/MyRequestsScreen'
import { PendingRequestsScreen } from '../screens/clinics/PendingRequestsScreen'
import { RequestClinicScreen } from '../screens/clinics/RequestClinicScreen'
import { ReviewScreen } from '../screens/clinics/ReviewScreen'
import { CompetitionEditorScreen } from '../screens/competitions/CompetitionEditorScreen'
import { CompetitionScreen } from '../screens/competitions/CompetitionScreen'
import { CompetitionsScreen } from '../screens/competitions/CompetitionsScreen'
import { EnterCompetitionScreen } from '../screens/competitions/EnterCompetitionScreen'
import { ManageCompetitionsScreen } from '../screens/competitions/ManageCompetitionsScreen'
import { EventEditorScreen } from '../screens/events/EventEditorScreen'
import { EventScreen } from '../screens/events/EventScreen'
import { EventsScreen } from '../screens/events/EventsScreen'
import { ManageEventsScreen } from '../screens/events/ManageEventsScreen'
import { RosterScreen } from '../screens/events/RosterScreen'
import { AlertAreaScreen } from '../screens/listings/AlertAreaScreen'
import { EditListingScreen } from '../screens/listings/EditListingScreen'
import { ListingFormScreen } from '../screens/listings/ListingFormScreen'
import { ListingScreen } from '../screens/listings/ListingScreen'
import { MyListingsScreen } from '../screens/listings/MyListingsScreen'
import { SavedListingsScreen } from '../screens/listings/SavedListingsScreen'
import { ConversationScreen } from '../screens/messages/ConversationScreen'
import { MessagesScreen } from '../screens/messages/MessagesScreen'
import { NewMessageScreen } from '../screens/messages/NewMessageScreen'
import { AdoptionsScreen } from '../screens/moderation/AdoptionsScreen'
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
import { NextStepsScreen } from '../screens/sightings/NextStepsScreen'
import { ReportSightingScreen } from '../screens/sightings/ReportSightingScreen'
import { SightingsScreen } from '../screens/sightings/SightingsScreen'
import { MembersOnly } from './MembersOnly'
import { ModeratorsOnly } from './ModeratorsOnly'
import { Personal } from './Personal'
import { RootLayout } from './RootLayout'
import { tabs } from './tabs'

/** Looks like a modal. A real one would cover the app's sheets, dialogs and toasts on iOS. */
const rising = {
  animation: 'slide_from_bottom',
  // Since iOS 26 any sideways drag, even on a map, would leave the task.
  fullScreenGestureEnabled: false,
} as const

/** Every screen above the tabs, with its deep link. A screen's props declare its parameters. */
export const rootStack = createNativeStackNavigator({
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
  screenOptions: { headerShown: false },
  screens: {
    Tabs: tabs,
    City: { screen: CityScreen, options: rising },
    Clinic: { screen: ClinicScreen, linking: 'clinics/:id' },
    Listing: { screen: ListingScreen, linking: 'listings/:id' },
    ListingForm: {
      screen: ListingFormScreen,
      linking: 'publish/:kind',
      options: rising,
      layout: ({ children }) => <Personal>{children}</Personal>,
    },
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
        Badges: { screen: BadgesScreen, linking: 'badges' },
        Blocked: { screen: BlockedScreen, linking: 'settings/blocked' },
        BreedDetector: { screen: BreedDetectorScreen, linking: 'breed-detector' },
        CatEditor: { screen: CatEditorScreen, linking: 'cats/edit/:id?', options: rising },
        CatHealth: { screen: CatHealthScreen, linking: 'cats/:id' },
        ChangeEmail: { screen: ChangeEmailScreen, linking: 'settings/email', options: rising },
        Competition: { screen: CompetitionScreen, linking: 'competitions/:id' },
        Competitions: { screen: CompetitionsScreen, linking: 'competitions' },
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
        EnterCompetition: { screen: EnterCompetitionScreen, options: rising },
        Event: { screen: EventScreen, linking: 'events/:id' },
        Events: { screen: EventsScreen, linking: 'events' },
        Followers: { screen: FollowersScreen, linking: 'members/:id/followers' },
        Following: { screen: FollowingScreen, linking: 'members/:id/following' },
        Likes: { screen: LikesScreen, linking: 'posts/:id/likes' },
        Member: { screen: MemberScreen, linking: 'members/:id' },
        Messages: { screen: MessagesScreen, linking: 'messages' },
        MyListings: { screen: MyListingsScreen, linking: 'profile/listings' },
        MyRequests: { screen: MyRequestsScreen, linking: 'clinic-requests' },
        NewMessage: { screen: NewMessageScreen, linking: 'messages/new' },
        NextSteps: { screen: NextStepsScreen, linking: 'listings/:id/next-steps' },
        Notifications: { screen: NotificationsScreen, linking: 'settings/notifications' },
        Passkeys: { screen: PasskeysScreen, linking: 'settings/passkeys' },
        RequestClinic: { screen: RequestClinicScreen, linking: 'clinics/request', options: rising },
        Review: { screen: ReviewScreen, linking: 'clinics/:id/review', options: rising },
        ReportSighting: {
          screen: ReportSightingScreen,
          linking: 'listings/:id/sighting',
          options: rising,
        },
        SavedListings: { screen: SavedListingsScreen, linking: 'profile/saved' },
        Search: { screen: SearchScreen, linking: 'search' },
        Sightings: { screen: SightingsScreen, linking: 'listings/:id/sightings' },
        Suspension: { screen: SuspensionScreen, linking: 'suspension' },
        Unsent: { screen: UnsentScreen, linking: 'unsent' },
        Vaccination: { screen: VaccinationScreen, options: rising },
        Weight: { screen: WeightScreen, options: rising },
      },
    },
    Moderators: {
      screenLayout: ({ children }) => <ModeratorsOnly>{children}</ModeratorsOnly>,
      screens: {
        Adoptions: { screen: AdoptionsScreen, linking: 'moderation/adoptions' },
        Case: { screen: CaseScreen, linking: 'moderation/reports/:id' },
        CompetitionEditor: { screen: CompetitionEditorScreen, options: rising },
        EditClinic: { screen: EditClinicScreen, linking: 'clinics/:id/edit', options: rising },
        EventEditor: { screen: EventEditorScreen, options: rising },
        HiddenItems: { screen: HiddenItemsScreen, linking: 'moderation/hidden' },
        ManageCompetitions: {
          screen: ManageCompetitionsScreen,
          linking: 'moderation/competitions',
        },
        ManageEvents: { screen: ManageEventsScreen, linking: 'moderation/events' },
        Moderation: { screen: ModerationScreen, linking: 'moderation' },
        ModerationLog: { screen: ModerationLogScreen, linking: 'moderation/log' },
        PendingRequests: { screen: PendingRequestsScreen, linking: 'moderation/clinic-requests' },
        ReportQueue: { screen: ReportQueueScreen, linking: 'moderation/reports' },
        Roster: { screen: RosterScreen, linking: 'events/:id/roster' },
        SuspendedMembers: { screen: SuspendedMembersScreen, linking: 'moderation/suspended' },
      },
    },
  },
})

type RootStack = typeof rootStack

declare module '@react-navigation/native' {
  interface RootNavigator extends RootStack {}
}
