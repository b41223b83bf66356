import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Pill } from '../../components/Pill';
import { PUBLISHER } from '../../constants/publisher';
import { formatLongDate } from '../../domain/dates/formatDate';
import { STATUS_DISPLAY } from './requestDisplay';

function getTextByState({ at, contact }) {
  return {
    sent: {
      title: 'Over to the provider',
      message: `You sent it on ${formatLongDate(at)}. The provider confirms with you directly, at ${contact}. Demitasse takes no payment for exams.`,
    },
    ready: {
      title: 'Not sent yet',
      message: 'Your request is saved on this phone. Send it when you are ready.',
    },
    noMailApp: {
      title: 'No mail app is set up',
      message: `Copy your request and send it to ${PUBLISHER.examEmailAddress} from any email account.`,
    },
    outdated: {
      title: 'Time for new dates',
      message: 'Your earliest date has passed. Edit the request, then send it.',
    },
  };
}

/** `state` is 'sent', 'ready', 'noMailApp' or 'outdated'. */
export function RequestStatusCard({ request, state }) {
  const { title, message } = getTextByState(request)[state];
  return (
    <HeroCard>
      <Pill {...STATUS_DISPLAY[request.status]} style={styles.status} />
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText variant="small" color="textMuted">
        {message}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-start' },
});
