import * as Notifications from 'expo-notifications'
import type { PushChannel, PushMessage, PushPermission } from '../src/device/push-channel'

const CHANNEL_ID = 'alerts'

// Without a handler, nothing shows while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
})

/** Android files every notification under a channel. On iOS this does nothing. */
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Whiskerhood',
    importance: Notifications.AndroidImportance.HIGH,
  })

/** Android's `status` says "denied" even before the first prompt, so it cannot be used. */
function permissionOf(answer: Notifications.NotificationPermissionsStatus): PushPermission {
  if (answer.granted) return 'granted'
  return answer.canAskAgain ? 'undetermined' : 'denied'
}

const messageOf = ({ content }: Notifications.NotificationRequest) =>
  content.data?.message as PushMessage

/** The operating system's local notifications. It never asks for a push token. */
export const push: PushChannel = {
  async register() {
    await openChannel()
    return permissionOf(await Notifications.requestPermissionsAsync())
  },
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  onMessage(listener) {
    function hear(response: Notifications.NotificationResponse | null) {
      if (!response) return
      Notifications.clearLastNotificationResponse()
      listener(messageOf(response.notification.request))
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(hear)
    // A tap that started the app came before there was anyone to hear it.
    hear(Notifications.getLastNotificationResponse())
    return () => subscription.remove()
  },

  async schedule(message) {
    await openChannel()
    await Notifications.scheduleNotificationAsync({
      identifier: message.id,
      content: { title: message.title, body: message.body, sound: true, data: { message } },
      trigger: message.at
        ? {
            channelId: CHANNEL_ID,
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: new Date(message.at),
          }
        : { channelId: CHANNEL_ID },
    })
  },
  scheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(messageOf),

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id)
    await Notifications.dismissNotificationAsync(id)
  },
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync()
    await Notifications.dismissAllNotificationsAsync()
  },
}
