import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { MATERIALS } from '../../../constants/materials';
import { MOTION_DURATION_MS, PAGE_MARGIN, RADIUS, SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/theme';
import { RUSH_DRINKS } from '../../../domain/rush/menu';
import { getQueuedTickets } from '../../../domain/rush/queue';

const LONG_WAIT_SECONDS = 15;
const SLIDE_IN = FadeInRight.duration(MOTION_DURATION_MS);

function Ticket({ ticket, waitSeconds, isActive, isCompact, onPress }) {
  const styles = useStyles();
  const { name } = RUSH_DRINKS[ticket.drinkId];
  const waitText = waitSeconds < 2 ? 'new' : `${waitSeconds} s`;

  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      aria-label={`Ticket ${ticket.number}, ${name}`}
      onPress={onPress}
      style={[
        styles.ticket,
        isCompact && styles.compactTicket,
        isActive && styles.activeTicket,
        waitSeconds >= LONG_WAIT_SECONDS && styles.overdueTicket,
      ]}
    >
      <AppText variant="caption" color="onPrimary">
        {waitSeconds === null ? `#${ticket.number}` : `#${ticket.number} · ${waitText}`}
      </AppText>
      <AppText variant="smallStrong" color="onPrimary">
        {name}
      </AppText>
    </Touchable>
  );
}

// It has a ticket's two lines of text, so the board keeps its layout at every text size.
function EmptySlot({ isCompact }) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.ticket, isCompact && styles.compactTicket, styles.emptySlot]}>
      <AppText variant="caption" color="textMuted">
        Next ticket
      </AppText>
      <AppText variant="smallStrong" color="textMuted">
        On its way
      </AppText>
    </View>
  );
}

export function TicketRail({ round, activeNumber, isCompact, onSelect }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const tickets = getQueuedTickets(round);
  const getWaitSeconds = (ticket) =>
    round.isPractice ? null : Math.floor((round.elapsedMs - ticket.arrivalMs) / 1000);

  // After each serve the oldest ticket is next, so it must be in view.
  useEffect(() => {
    scrollRef.current.scrollTo({ x: 0 });
  }, [round.attempts]);

  return (
    <View role="radiogroup" aria-label="Tickets">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.rail}
      >
        {tickets.map((ticket) => (
          <Animated.View key={ticket.number} entering={SLIDE_IN}>
            <Ticket
              ticket={ticket}
              waitSeconds={getWaitSeconds(ticket)}
              isActive={ticket.number === activeNumber}
              isCompact={isCompact}
              onPress={() => onSelect(ticket.number)}
            />
          </Animated.View>
        ))}
        {tickets.length === 0 && <EmptySlot isCompact={isCompact} />}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: { gap: SPACING.sm, paddingBottom: SPACING.xs, paddingHorizontal: PAGE_MARGIN },
  ticket: {
    minWidth: 104,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: 4,
    borderBottomLeftRadius: RADIUS.inner,
    borderBottomRightRadius: RADIUS.inner,
    borderTopWidth: 4,
    borderTopColor: colors.track,
    backgroundColor: colors.textMuted,
  },
  compactTicket: { minWidth: 84, paddingVertical: SPACING.xs },
  activeTicket: { borderTopColor: colors.accent, backgroundColor: colors.text },
  overdueTicket: { borderTopColor: MATERIALS.cherryLight },
  emptySlot: { borderTopColor: colors.border, backgroundColor: colors.surface },
}));
