import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';

const MARKS = { checkbox: 'checkmark-circle', radio: 'radio-button-on' };

/** A row whose `role` is checkbox or radio. */
export function ChoiceRow({ role, chosen, ...props }) {
  return (
    <Row role={role} aria-checked={chosen} {...props}>
      <Icon
        name={chosen ? MARKS[role] : 'radio-button-off'}
        color={chosen ? 'accent' : 'quiet'}
        size={26}
      />
    </Row>
  );
}
