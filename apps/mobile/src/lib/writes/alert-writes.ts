import type { ToggleWish } from '../alerts/toggles'
import { defineWrite } from '../outbox/write'
import type { WriteContext } from './context'

export const createAlertWrites = ({ alertToggles }: Pick<WriteContext, 'alertToggles'>) => ({
  alertToggle: defineWrite<ToggleWish>({
    label: 'notifications.title',
    isWish: true,
    lane: ({ toggle }) => `alert-toggle/${toggle}`,
    send: wish => alertToggles.send(wish),
  }),
})
