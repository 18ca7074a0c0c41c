import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { Section } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import { formatLondonTime } from '@/core/time/london-time';
import type { StationProps } from '@/features/network/presentation/with-station';

import { PIN_COLOURS } from '../../domain/station-access';
import {
  getDistinctMessages,
  isAccessAlert,
} from '../../domain/station-conditions';
import { useStationAccess } from '../use-access';

const text = strings.access.messages;

/** The messages in force about lifts or access, in full. */
export function AccessAlerts({ station }: StationProps): ReactNode {
  const { conditions, pinStatus } = useStationAccess(station.id);
  const tone = PIN_COLOURS[pinStatus] === 'red' ? 'error' : 'warning';
  return getDistinctMessages(conditions)
    .filter(isAccessAlert)
    .map((message) => (
      <Banner
        key={message.text}
        tone={tone}
        icon={tone}
        title={text[message.kind]}
        body={message.text}
      />
    ));
}

/** The notices that remove no access now. */
export function NoticesSection({ station }: StationProps): ReactNode {
  const messages = getDistinctMessages(
    useStationAccess(station.id).conditions
  ).filter((message) => !isAccessAlert(message));
  if (messages.length === 0) return null;
  return (
    <Section title={text.title}>
      {messages.map(({ kind, text: body, period }) => {
        const startsAt =
          kind === 'upcomingNotice' && period
            ? text.startsAt(formatLondonTime(period.from, 'dayAndTime'))
            : undefined;
        return (
          <Banner
            key={kind + body}
            tone="info"
            icon={startsAt ? 'calendar' : 'info'}
            title={text[kind]}
            aside={startsAt}
            body={body}
          />
        );
      })}
    </Section>
  );
}
