import { usePreventRemove } from '@react-navigation/native';
import type { ScreenProps } from '../common/navigation';
import { AskDateOrder } from './AskDateOrder';
import { AskMoodNames } from './AskMoodNames';
import { AskScale } from './AskScale';
import { ChooseFile } from './ChooseFile';
import { Preview } from './Preview';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const flow = useImportFlow();
  const { step } = flow;
  usePreventRemove(step.is !== 'choosing', flow.back);

  if (step.is === 'choosing') {
    return <ChooseFile flow={flow} imported={step.imported} onBack={() => navigation.goBack()} />;
  }
  if (step.is === 'previewing')
    return <Preview flow={flow} reading={step.reading} plan={step.plan} />;

  const { question } = step;
  if (question.about === 'dateOrder') return <AskDateOrder flow={flow} {...question} />;
  if (question.about === 'moodNames') return <AskMoodNames flow={flow} names={question.names} />;
  return <AskScale flow={flow} {...question} />;
}
