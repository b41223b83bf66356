import { useDialogs } from '../../context/dialogs';
import { useServices } from '../../context/services';
import { createExamMessage } from '../../domain/exam/examMessage';
import { useCollection } from '../../hooks/useCollection';
import { examRequestModel } from '../../storage/models/examRequest';

/**
 * Returns `sendRequest(request)`, which opens the mail composer for a saved draft and marks it sent
 * if the email went. It never rejects, and resolves to whether the composer opened.
 */
export function useSendRequest() {
  const { mail } = useServices();
  const { confirm, showToast } = useDialogs();
  const requests = useCollection(examRequestModel);

  function confirmSent() {
    return confirm({
      title: 'Did you send it?',
      message: "Your mail app doesn't tell us. If you didn't, the request stays a draft.",
      confirmLabel: 'Yes, I sent it',
      cancelLabel: 'Not yet',
    });
  }

  async function markSent(request) {
    try {
      await requests.saveRecord({ ...request, status: 'sent', at: new Date().toISOString() });
      showToast('Request sent');
    } catch {
      showToast("Your email went, but we couldn't mark it as sent. No need to send it again.");
    }
  }

  return async function sendRequest(request) {
    if (!(await mail.getIsAvailable())) return false;
    let result;
    try {
      result = await mail.composeMessage(createExamMessage(request));
    } catch {
      showToast("We couldn't open your mail app. Copy the request instead.");
      return false;
    }
    if (result === 'sent' || (result === 'unknown' && (await confirmSent()))) {
      await markSent(request);
    }
    return true;
  };
}
