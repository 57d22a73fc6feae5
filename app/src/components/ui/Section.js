import { Card, Text } from '../common';

export function Section({ title, children }) {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label" color="textMuted">
        {title}
      </Text>
      {children}
    </Card>
  );
}
