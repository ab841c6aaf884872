import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { StepList } from '../../../components/StepList';
import { INSTRUCTIONS, type Instructions } from './instructions';

export function DocumentList({ canShareCopy }: Readonly<{ canShareCopy: boolean }>): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Documents" />
      <ListCard>
        {INSTRUCTIONS.map((instructions) => (
          <InstructionsRow key={instructions.title} {...instructions} />
        ))}
        {canShareCopy && (
          <ListRow
            title="Save or share a copy"
            subtitle="Any days from the last 6 months"
            leading={<Icon name="tray-arrow-down" />}
            onPress={() => navigation.navigate('LogCopy')}
          />
        )}
      </ListCard>
    </>
  );
}

function InstructionsRow({ title, subtitle, icon, steps }: Readonly<Instructions>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<Icon name={icon} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={title}
        onDismiss={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <StepList steps={steps} />
      </Sheet>
    </>
  );
}
