import { complaintInput, MAX_REPORT_NOTE_LENGTH, reportReasonField } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useSendReport } from '../../hooks/api/use-reports'
import { useDraftForm } from '../../hooks/use-form'
import { dismiss, useOverlays, type ReportRequest } from '../../store/overlays'
import { Button } from '../ui/Button'
import { ChoiceField } from '../ui/ChoiceField'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'

const close = () => dismiss('report')

function ReportSheet({ onHidden, ...report }: ReportRequest & { id: string }) {
  const { t } = useTranslation()
  const sending = useSendReport(onHidden)
  // A draft, because a sheet is easily swiped away.
  const { form, discardDraft } = useDraftForm(`report/${report.targetId}`, complaintInput, {})

  const send = form.handleSubmit(async complaint => {
    if (!(await sending.run({ ...report, ...complaint }))) return
    discardDraft()
    close()
  })

  return (
    <Sheet title={t(`reports.actions.${report.targetType}`)} onClose={close}>
      <Text variant="small" color="muted" className="-mt-2">
        {t('reports.intro')}
      </Text>
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('reports.reason')}
        options={reportReasonField.options}
        labelOf={reason => t(`reports.reasons.${reason}`)}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('reports.note')}
        max={MAX_REPORT_NOTE_LENGTH}
        multiline
      />
      <Button label={t('reports.send')} isBusy={sending.isBusy} onPress={send} />
    </Sheet>
  )
}

export function ReportHost() {
  const report = useOverlays(state => state.report)
  return report && <ReportSheet key={report.id} {...report} />
}
