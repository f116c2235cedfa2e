/** A section whose content is a card of rows. With no rows it is hidden. */
import { Children, type ReactElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Section } from './Section';

export function RowsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Section title={title}>
      <Card>{children}</Card>
    </Section>
  );
}
