import { useState } from 'react';
import { Icon } from '../basics/Icon';
import { Card } from './Card';
import { ListRow } from './ListRow';

/** A card that opens to show its `children`, as the rows of a divided Card. */
export function ExpandableCard({ title, subtitle, isInitiallyOpen = false, children }) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <Card isDivided>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsOpen(!isOpen)}
        aria-expanded={isOpen}
      />
      {isOpen && children}
    </Card>
  );
}
