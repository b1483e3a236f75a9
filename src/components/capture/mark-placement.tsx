import IconCheck from '@tabler/icons-react-native/IconCheck';
import { type ReactElement, useState } from 'react';

import { EditableDiagram } from '@/components/diagram/editable-diagram';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { getPanelName } from '@/domain/diagram/panel-name';
import type { Point } from '@/domain/diagram/polygon';
import type { DamageType } from '@/domain/report';
import { useAddMark, useUpdateMark } from '@/hooks/use-report-draft';
import { useServices } from '@/hooks/use-services';
import type { OpenCheckIn } from '@/services/capture/load-check-in';
import { describeDraftMark } from '@/utils/describe-mark';
import { formatCount } from '@/utils/format-text';

import { DamageTypeGrid } from './damage-type-grid';
import { DiagramLayout, DiagramPanel } from './diagram-layout';
import { MarkList } from './mark-list';
import { StepButtons } from './step-buttons';
import { StepLayout } from './step-layout';

interface MarkPlacementProps {
  checkIn: OpenCheckIn;
  /** While set, a tap on the diagram moves this mark. */
  movingMarkId: string | null;
  onOpenMark(markId: string): void;
  onBack(): unknown;
  onNext(): unknown;
}

function Instruction({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <Column fill gap="xs" justify="center">
      <Text size="lg" weight="semibold" align="center" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text color="secondaryText" align="center" maxFontSizeMultiplier={1.3}>
        {detail}
      </Text>
    </Column>
  );
}

/** The diagram on which marks are added, moved and opened. */
export function MarkPlacement({
  checkIn,
  movingMarkId,
  onOpenMark,
  onBack,
  onNext,
}: MarkPlacementProps): ReactElement {
  const { body, draft } = checkIn;
  const { marks } = draft;
  const { haptics } = useServices().platform;
  const addMark = useAddMark();
  const updateMark = useUpdateMark();
  const [newPosition, setNewPosition] = useState<Point | null>(null);

  const movingMark = marks.find((mark) => mark.id === movingMarkId);
  const newPin = newPosition && { ...newPosition, type: null };
  const pins = newPin ? [...marks, newPin] : marks;
  const activePin = newPin ?? movingMark;
  const activeIndex = activePin ? pins.findIndex((pin) => pin === activePin) : null;

  async function movePin(pinIndex: number, position: Point): Promise<void> {
    const mark = marks[pinIndex];
    haptics.playFeedback('selection');

    if (mark) await updateMark.run({ id: mark.id, ...position });
    else setNewPosition(position);
  }

  function handleTap(position: Point, pinIndex: number | null): void {
    const tappedMark = pinIndex === null ? undefined : marks[pinIndex];

    if (tappedMark && activeIndex === null) onOpenMark(tappedMark.id);
    else void movePin(activeIndex ?? marks.length, position);
  }

  async function saveNewMark(position: Point, type: DamageType): Promise<void> {
    if (addMark.isPending) return;

    const outcome = await addMark.run({ reportId: draft.id, ...position, type });
    if (outcome.isSuccess) onOpenMark(outcome.result.id);
  }

  function handleBack(): unknown {
    if (newPosition) return setNewPosition(null);

    return movingMark ? onOpenMark(movingMark.id) : onBack();
  }

  function renderPanel(): ReactElement {
    if (newPosition) {
      return (
        <DiagramPanel>
          <Row>
            <Column fill>
              <Text size="lg" weight="semibold" aria-live="polite" maxFontSizeMultiplier={1.3}>
                What’s on the {getPanelName(body, newPosition.x, newPosition.y)}?
              </Text>
            </Column>
            <Button label="Cancel" variant="link" size="large" onPress={handleBack} />
          </Row>
          <DamageTypeGrid selectedType={null} onSelect={(type) => saveNewMark(newPosition, type)} />
        </DiagramPanel>
      );
    }

    if (movingMark) {
      return (
        <DiagramPanel footer={<Button label="Done" icon={IconCheck} size="large" onPress={handleBack} />}>
          <Instruction
            title={describeDraftMark(body, movingMark)}
            detail="Tap where it belongs, or drag it there."
          />
        </DiagramPanel>
      );
    }

    return (
      <DiagramPanel
        footer={
          <StepButtons label={marks.length > 0 ? 'Next' : 'No damage'} onPress={onNext} onBack={onBack} />
        }
      >
        {marks.length > 0 ? (
          <MarkList body={body} marks={marks} onOpenMark={onOpenMark} />
        ) : (
          <Instruction
            title="Tap where you see damage"
            detail="Left is the driver’s side. For something inside, tap the nearest door."
          />
        )}
      </DiagramPanel>
    );
  }

  return (
    <StepLayout
      title="Damage"
      subtitle={marks.length > 0 ? formatCount(marks.length, 'mark') : 'None marked'}
      step="diagram"
      onBack={handleBack}
    >
      <DiagramLayout
        renderDiagram={(size) => (
          <EditableDiagram
            body={body}
            size={size}
            pins={pins}
            activeIndex={activeIndex}
            onTap={handleTap}
            onPinDrop={movePin}
          />
        )}
      >
        {renderPanel()}
      </DiagramLayout>
    </StepLayout>
  );
}
