import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { TestCallStep } from '@shared/contracts/test-call';
import { CallStep } from './call-step';

export function Transcript({ steps }: { steps: TestCallStep[] }) {
  const scroller = useRef<ScrollView>(null);
  const showLatest = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView ref={scroller} tabIndex={0} onContentSizeChange={showLatest} onLayout={showLatest}>
      <View role="log" aria-live="polite" className="gap-3 p-4">
        {steps.map((step, index) => (
          <CallStep key={index} step={step} />
        ))}
      </View>
    </ScrollView>
  );
}
