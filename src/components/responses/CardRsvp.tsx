import { useTranslation } from 'react-i18next'

import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import AppText from '../kit/AppText'
import BannerNotice from '../kit/BannerNotice'
import ButtonLink from '../kit/ButtonLink'
import Card from '../kit/Card'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import { ANSWER_STYLES } from './answerStyles'
import InputAnswer from './InputAnswer'
import { formatParty } from './rsvpDisplay'
import TagReplyBy from './TagReplyBy'
import TagUnsentRsvp from './TagUnsentRsvp'
import { useOwnRsvp } from './useOwnRsvp'

type Props = { event: CalendarEvent; isRaised?: boolean }

/** The household's answer, or the buttons that give it. */
export default function CardRsvp(props: Props): React.ReactElement {
  const { event, isRaised } = props
  const { t } = useTranslation()
  const { editRsvp, rsvp, saveAnswer } = useOwnRsvp(event.id)
  if (!rsvp) {
    return (
      <Card isRaised={isRaised}>
        <Row flexWrap justifyContent="space-between">
          <AppText variant="title">{t('responses.rsvp.question')}</AppText>
          <TagReplyBy eventId={event.id} />
        </Row>
        <InputAnswer onChange={saveAnswer} value={undefined} />
      </Card>
    )
  }
  const mayAttend = rsvp.answer !== 'no'
  const headline = t(`events.rsvp.headlines.${rsvp.answer}`)
  return (
    <Card isRaised={isRaised}>
      <Row gap={12}>
        <TileIcon {...ANSWER_STYLES[rsvp.answer]} />
        <TextPair
          detail={mayAttend ? joinDetails(formatParty(rsvp), rsvp.questionAnswer) : ''}
          title={headline}
          trailing={
            <ButtonLink
              accessibilityLabel={t('responses.rsvp.changeLabel', { summary: headline })}
              label={t('events.rsvp.change')}
              onPress={() => editRsvp(rsvp)}
            />
          }
        />
      </Row>
      {mayAttend && event.question !== '' && !rsvp.questionAnswer && (
        <BannerNotice
          action={{ label: t('events.question.answerLink'), onPress: () => editRsvp(rsvp) }}
          message={event.question}
          tone="primary"
        />
      )}
      <TagUnsentRsvp eventId={event.id} />
    </Card>
  )
}
