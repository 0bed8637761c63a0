import type { ReportCase, ReportedContent } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MemberLine } from '../members/MemberLine'
import { Card } from '../ui/Card'
import { RowGroup } from '../ui/Row'
import { Section } from '../ui/Section'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { Age } from './Age'
import { CaseTags } from './CaseTags'
import { ContentCard } from './ContentCard'
import { LogEntryCard } from './LogEntryCard'
import { StatusButton } from './StatusButton'

const versionOf = ({ text, photos }: ReportedContent) =>
  [text, ...photos.map(photo => photo.id)].join()

const Decisions = ({ title, entries }: { title: string; entries: ReportCase['history'] }) =>
  entries.length > 0 && (
    <Section title={title}>
      {entries.map(entry => (
        <LogEntryCard key={entry.id} entry={entry} />
      ))}
    </Section>
  )

export function CaseDetails({ reportCase }: { reportCase: ReportCase }) {
  const { t } = useTranslation()
  const { author, authorStatus, current, reports, history, authorHistory } = reportCase
  const snapshots = new Map(reports.map(({ snapshot }) => [versionOf(snapshot), snapshot]))

  return (
    <>
      <Card className="gap-3 p-3.5">
        {author && authorStatus && (
          <MemberLine member={author}>
            <StatusButton member={author} status={authorStatus} />
          </MemberLine>
        )}
        <CaseTags reportCase={reportCase} />
      </Card>
      {snapshots.size > 0 && (
        <Section title={t('moderation.asReported')}>
          {[...snapshots].map(([version, snapshot]) => (
            <ContentCard key={version} content={snapshot} />
          ))}
        </Section>
      )}
      {current && !snapshots.has(versionOf(current)) && (
        <Section title={t('moderation.asItIs')}>
          <ContentCard content={current} />
        </Section>
      )}
      {reports.length > 0 && (
        <Section title={t('moderation.queue.title')}>
          <RowGroup>
            {reports.map(({ id, reporter, reason, note, createdAt }) => (
              <View key={id} className="gap-2 p-3.5">
                <MemberLine member={reporter}>
                  <Age instant={createdAt} />
                </MemberLine>
                <Tag label={t(`reports.reasons.${reason}`)} className="self-start" />
                {note && <Text selectable>{note}</Text>}
              </View>
            ))}
          </RowGroup>
        </Section>
      )}
      <Decisions title={t('moderation.history')} entries={history} />
      <Decisions title={t('moderation.authorHistory')} entries={authorHistory} />
    </>
  )
}
