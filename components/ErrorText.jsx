import { useAnnouncement } from '../context/announcement';
import { AppText } from './AppText';

/** Why something was refused, beside the field or button. Nothing shows without a message. */
export function ErrorText({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="detail" weight="medium" color="dangerText">
      {message}
    </AppText>
  );
}
