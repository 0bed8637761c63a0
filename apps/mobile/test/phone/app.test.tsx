import { expect, it, jest } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker'
import * as Notifications from 'expo-notifications'
import { BackHandler, Image, Linking, Platform } from 'react-native'
import { loadTensorflowModel } from 'react-native-fast-tflite'
import { GoogleMap } from '../../native/GoogleMap'
import { phone } from '../../native/phone'
import * as conversion from '../../src/lib/photos/conversion'
import { usePicking } from '../../src/lib/photos/picker'
import { expectText, openTab, press, startApp } from './support/app'
import { cat, conversation, listing, message, pageOf, post, tom, weight } from './support/samples'

jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => undefined)

const replies = {
  '/cats/changes': { records: [cat, weight], deletedIds: [], revision: 2, hasMore: false },
  '/conversations': pageOf(conversation),
  [`/conversations/${conversation.id}/messages`]: pageOf(message),
  [`/members/${tom.id}/conversation`]: conversation,
  '/listings': pageOf(listing),
  [`/listings/${listing.id}`]: listing,
  '/posts': pageOf(post),
  [`/posts/${post.id}`]: post,
}

const tapOn = (link: string) =>
  ({ notification: { request: { content: { data: { message: { link } } } } } }) as never

/** The properties of each native view of a type. */
const nativeViews = (type: string) =>
  screen.UNSAFE_root.findAll(node => node.type === type).map(node => node.props)

it('shows each of the five tabs, in a build without a map', async () => {
  await startApp({ replies })
  await expectText('Meet Pepper')
  await openTab('Adopt & Missing')
  await press('button', 'Use my location')
  await expectText('Biscuit')
  await openTab('Clinics')
  await expectText('Request a Clinic')
  await openTab('My Cats')
  await expectText('Pepper')
  await openTab('Profile')
  await expectText('Edit profile')
})

it("opens a post, and its photo in the phone's viewer", async () => {
  await startApp({ replies })
  await press('button', '2 comments')
  expect(await screen.findByLabelText('Add a comment')).toBeOnTheScreen()
  await press('button', 'A grey cat')
  await expectText('Photo 1 of 1')
})

it('starts on the conversation of a tapped notification, and may fetch its private photo', async () => {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce(tapOn(`/messages/${tom.id}`))
  await startApp({ replies })
  await expectText('Is this him?')
  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'Yes!')
  await press('button', 'Send')
  expect(await screen.findByRole('button', { name: /Yes!/ })).toHaveTextContent(/Waiting/)

  await press('button', 'Photo')
  // Android reads the headers only from a list of sources.
  expect(nativeViews('Image')[0]?.source[0].headers).toEqual({
    authorization: 'Bearer token',
  })
})

it('closes the viewer for a notification that is tapped over it', async () => {
  await startApp({ replies })
  await press('button', 'A grey cat')
  await expectText('Photo 1 of 1')
  const { lastCall } = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
  await act(async () => lastCall?.[0](tapOn(`/listings/${listing.id}`)))
  await expectText(listing.description)
  expect(screen.queryByText('Photo 1 of 1')).toBeNull()
  expect(nativeViews('MapView')).toHaveLength(0)
})

it("starts on the listing of a poster's link, with its area on the map", async () => {
  const withKey = jest.replaceProperty(phone, 'MapView', GoogleMap)
  await startApp({ replies, link: `https://whiskerhood.test/listings/${listing.id}` })
  await expectText(listing.description)
  expect(nativeViews('MapCircle')[0]?.radius).toBe(500)
  withKey.restore()
})

it("pins a missing report at the phone's location, and takes a day from its picker", async () => {
  await startApp({ link: 'whiskerhood://publish/missing' })
  expect(await screen.findByDisplayValue('Bristol')).toBeOnTheScreen()
  await press('button', /^Last seen on:/)
  if (Platform.OS === 'ios') {
    const [picker] = nativeViews('DateTimePicker')
    await act(async () => picker?.onValueChange({}, new Date(2020, 2, 1)))
  }
  await expectText(/Mar.* 2020/)
})

it("draws a cat's weights", async () => {
  await startApp({ replies, link: `whiskerhood://cats/${cat.id}` })
  await press('radio', 'Weight')
  expect(await screen.findByRole('img', { name: /chart/i })).toBeOnTheScreen()
  expect(await screen.findByRole('button', { name: /4\.25 kg/ })).toBeOnTheScreen()
})

it('shows the camera in the detector, and loads the model from a file', async () => {
  await startApp({ link: 'whiskerhood://breed-detector' })
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeDisabled()
  await waitFor(() => expect(nativeViews('CameraView')).toHaveLength(1))
  await act(async () => nativeViews('CameraView')[0]?.onCameraReady())
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()
  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///breeds.tflite' }, [])
})

it('offers Retry when the storage cannot be read, and stays signed in', async () => {
  const { getAllKeys } = AsyncStorage
  AsyncStorage.getAllKeys = () => Promise.reject(new Error('disk I/O error'))
  await startApp({ replies })
  await expectText(/could not be read/)
  AsyncStorage.getAllKeys = getAllKeys
  await press('button', 'Retry')
  await openTab('My Cats')
  await expectText('Pepper')
})

it("closes a sheet, and not the screen under it, with Android's back button", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  await startApp({ replies, link: `whiskerhood://posts/${post.id}` })
  await press('button', /^Options/)
  expect(screen.queryByLabelText('Add a comment')).toBeNull()
  await act(async () => expect(listen.mock.lastCall?.[1]()).toBe(true))
  expect(await screen.findByLabelText('Add a comment')).toBeOnTheScreen()
})

it('names each switch to a screen reader', async () => {
  await startApp({ link: 'whiskerhood://settings/notifications' })
  expect(await screen.findByLabelText('Listings nearby')).toHaveProp('accessibilityLabel')
})

it('explains a denied camera, links to the settings and still offers the gallery', async () => {
  await startApp()
  await press('button', 'Write a post')
  await fireEventAsync.changeText(await screen.findByLabelText('Your post'), '🐈‍⬛🐈‍⬛')
  await expectText('2 / 2,000')
  await press('button', 'Camera')
  await press('button', 'Open settings')
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled())
  expect(launchCameraAsync).not.toHaveBeenCalled()
  expect(await screen.findByRole('button', { name: 'Gallery' })).toBeEnabled()
})

it('offers the photo that was being taken when Android ended the app', async () => {
  const taken = new File(Paths.cache, 'ImagePicker', 'taken.jpg')
  taken.create({ intermediates: true })
  const photo = { uri: taken.uri, width: 4, height: 3 }
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets: [photo] })
  jest
    .spyOn(conversion, 'convertPhoto')
    .mockImplementationOnce(async ({ uri }) => ({ ...photo, uri, format: 'jpeg' as never }))
  // Where the JavaScript outlives the screens, it still waits for the camera.
  usePicking.setState('camera', true)

  await startApp({ link: 'whiskerhood://compose' })
  await press('button', 'Camera')
  await press('button', 'Use photo')
  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen()
})

it("leaves no token, reminder or picker's copy of a photo after a sign-out", async () => {
  const copy = new File(Paths.cache, 'ImagePicker', 'copy.jpg')
  copy.create({ intermediates: true })
  await startApp({ link: 'whiskerhood://settings' })
  await press('button', 'Sign out')
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1) as never)
  await waitFor(async () => expect(await phone.secrets.get('token')).toBeNull())
  expect(copy.exists).toBe(false)
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled()
})

it('counts in Spanish without the Intl parts that Hermes lacks', async () => {
  await startApp({ replies })
  await openTab('Profile')
  await press('button', 'Settings')
  await press('radio', 'Español')
  await press('button', 'Atrás')
  await openTab('Inicio')
  expect(await screen.findByRole('button', { name: '2 comentarios' })).toBeOnTheScreen()
})
