import { resident } from '../landmarks'
import type { Leg } from '../stop'

export const moderator: Leg = {
  as: resident('ruth'),
  stops: [
    { name: 'Moderation', at: '/moderation' },
    { name: 'ReportQueue', at: '/moderation/reports' },
    { name: 'Case', at: ({ reportCase }) => `/moderation/reports/${reportCase}` },
    {
      name: 'Case.reason',
      at: ({ reportCase }) => `/moderation/reports/${reportCase}`,
      async go({ press, see }) {
        await press('moderation.decisions.hide.action')
        await see('common.close')
      },
    },
    { name: 'HiddenItems', at: '/moderation/hidden' },
    { name: 'SuspendedMembers', at: '/moderation/suspended' },
    { name: 'ModerationLog', at: '/moderation/log' },
    { name: 'Adoptions', at: '/moderation/adoptions' },
    { name: 'PendingRequests', at: '/moderation/clinic-requests' },
    { name: 'EditClinic', at: ({ clinic }) => `/clinics/${clinic}/edit` },
    { name: 'ManageCompetitions', at: '/moderation/competitions' },
    {
      name: 'CompetitionEditor',
      at: '/moderation/competitions',
      go: ({ press }) => press('competitionEditor.new'),
    },
    { name: 'ManageEvents', at: '/moderation/events' },
    { name: 'EventEditor', at: '/moderation/events', go: ({ press }) => press('eventEditor.new') },
    { name: 'Roster', at: ({ pastEvent }) => `/events/${pastEvent}/roster` },
  ],
}

export const suspended: Leg = {
  as: resident('pet.finders.uk'),
  stops: [{ name: 'Suspension', at: '/suspension' }],
}
