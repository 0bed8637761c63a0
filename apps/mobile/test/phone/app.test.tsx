import { expect, it, jest } from '@jest/globals'
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native'
import { launchCameraAsync } from 'expo-image-picker'
import { Image, Linking } from 'react-native'
import { maya, press, startApp } from './support/app'

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
}))

const post = {
  id: '5b1f0c1e-0000-4000-8000-000000000002',
  author: maya,
  text: 'Meet Pepper',
  photos: [
    {
      id: 'photo',
      url: 'https://whiskerhood.test/display.jpg',
      thumbUrl: 'https://whiskerhood.test/thumb.jpg',
      width: 4,
      height: 3,
      blurhash: '00TI:j',
      alt: 'A grey cat',
    },
  ],
  likeCount: 1,
  commentCount: 2,
  createdAt: '2020-03-01T12:00:00.000Z',
}
const replies = { '/posts': { items: [post], nextCursor: null }, [`/posts/${post.id}`]: post }

it("opens a post, and its photo in the phone's viewer", async () => {
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => undefined)
  await startApp(replies)
  await press('button', '2 comments')
  expect(await screen.findByLabelText('Add a comment')).toBeOnTheScreen()
  await press('button', 'A grey cat')
  expect(await screen.findByText('Photo 1 of 1')).toBeOnTheScreen()
})

it('explains a denied camera, links to the settings and still offers the gallery', async () => {
  await startApp()
  await press('button', 'Write a post')
  await fireEventAsync.changeText(await screen.findByLabelText('Your post'), '🐈‍⬛🐈‍⬛')
  expect(await screen.findByText('2 / 2,000')).toBeOnTheScreen()

  await press('button', 'Camera')
  await press('button', 'Open settings')
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled())
  expect(launchCameraAsync).not.toHaveBeenCalled()
  expect(await screen.findByRole('button', { name: 'Gallery' })).toBeEnabled()
})

it('counts in Spanish without the Intl parts that Hermes lacks', async () => {
  await startApp(replies)
  await press('tab', 'Profile')
  await press('button', 'Settings')
  await press('radio', 'Español')
  await press('button', 'Atrás')
  await press('tab', 'Inicio')
  expect(await screen.findByRole('button', { name: '2 comentarios' })).toBeOnTheScreen()
})
