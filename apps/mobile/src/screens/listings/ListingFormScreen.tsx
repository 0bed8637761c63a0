import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { listingKinds } from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CatLink } from '../../components/listings/form/CatLink'
import { ListingFields } from '../../components/listings/form/ListingFields'
import { Button } from '../../components/ui/Button'
import { Notice } from '../../components/ui/Notice'
import { Screen } from '../../components/ui/Screen'
import { SubmitButton } from '../../components/ui/SubmitButton'
import { useAsMember } from '../../hooks/use-as-member'
import { changeBrowsing } from '../../hooks/use-browsing'
import { useDraftForm } from '../../hooks/use-form'
import {
  confirmDiscardingDraft,
  discardListingDraft,
  draftKeyOf,
  hasListingDraft,
  noteForLittermates,
  startingDraft,
  type DraftName,
} from '../../hooks/use-listing-drafts'
import { enqueue } from '../../hooks/use-outbox'
import { setPlaceIfNone } from '../../hooks/use-place'
import { segmentOf } from '../../lib/listings/browsing'
import { emptyDraft, listingFormSchema, toSendable } from '../../lib/listings/form'
import { showToast } from '../../store/overlays'
import { useMember } from '../../store/session'

function NewListing({ kind, copyOf, onDiscarded }: DraftName & { onDiscarded: () => void }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const asMember = useAsMember()
  const isGuest = useMember() === null
  const name = { kind, copyOf }
  const [isResumed] = useState(() => hasListingDraft(name))
  const { form, discardDraft } = useDraftForm(
    draftKeyOf(name),
    listingFormSchema,
    startingDraft(kind)
  )
  const { setValue } = form

  // A form that was only opened before the app was closed must not bring back that day as today.
  useEffect(() => {
    if (!isResumed) setValue('lastSeenOn', emptyDraft(kind).lastSeenOn)
  }, [isResumed, kind, setValue])

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasListingDraft({ kind, copyOf })) showToast(t('listingForm.draftKept'))
        else discardListingDraft({ kind, copyOf })
      }),
    [navigation, kind, copyOf, t]
  )

  const publish = form.handleSubmit(async checked => {
    const id = randomUUID()
    const listing = toSendable(id, checked)
    if (!(await enqueue('listing', listing))) return
    discardDraft()
    noteForLittermates(listing)
    setPlaceIfNone(listing)
    changeBrowsing({ segment: segmentOf(kind) })
    navigation.dispatch(StackActions.replace('Listing', { id }))
    if (kind === 'missing') navigation.navigate('NextSteps', { id })
  })

  return (
    <Screen
      title={t(`listingForm.${kind}.title`)}
      isTask
      scrolls
      footer={
        <SubmitButton
          control={form.control}
          label={t(isGuest ? 'listingForm.signInAndPublish' : 'listingForm.publish')}
          onPress={isGuest ? form.handleSubmit(() => asMember(publish)) : publish}
        />
      }
    >
      {isResumed && (
        <Notice text={t('listingForm.resumed')}>
          <Button
            isCompact
            variant="link"
            label={t('listingForm.discard')}
            onPress={async () => (await confirmDiscardingDraft(name)) && onDiscarded()}
          />
        </Notice>
      )}
      {kind !== 'stray' && <CatLink form={form} />}
      <ListingFields form={form} />
    </Screen>
  )
}

/** Open to guests, who sign in only as they publish. Leaving it keeps the draft. */
export function ListingFormScreen({ route }: StaticScreenProps<Readonly<DraftName>>) {
  const [attempt, setAttempt] = useState(0)
  // A link can name any kind.
  const kind = listingKinds.find(each => each === route.params.kind) ?? 'missing'
  const name = { kind, copyOf: route.params.copyOf }
  return (
    <NewListing
      key={`${draftKeyOf(name)}/${attempt}`}
      {...name}
      onDiscarded={() => setAttempt(attempt + 1)}
    />
  )
}
