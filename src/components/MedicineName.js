import { Text } from './Text';

export const MedicineName = ({
  medicine: { name, strength },
  kind = 'heading',
}) => (
  <Text kind={kind}>
    {name}
    {strength ? <Text tone="muted"> {strength}</Text> : null}
  </Text>
);
