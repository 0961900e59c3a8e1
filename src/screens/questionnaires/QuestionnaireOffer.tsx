import { useNavigation } from '@react-navigation/native';
import { INSTRUMENTS, QUESTIONNAIRE_KINDS } from '@/domain/questionnaires/instruments';
import { offerDays } from '@/domain/questionnaires/offer';
import type { DayRange } from '@/domain/time/days';
import type { Visit } from '@/domain/visits/schema';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { useNow } from '../common/device';
import { useHistory } from '../common/diary';

/** Shows in the week before a visit, until both questionnaires are filled in. */
export function QuestionnaireOffer({ visit }: { visit: Visit }) {
  const days = offerDays(visit, useNow());
  return days ? <Offer days={days} /> : null;
}

function Offer({ days }: { days: DayRange }) {
  const navigation = useNavigation();
  const history = useHistory('questionnaires', days);
  const kinds = QUESTIONNAIRE_KINDS.filter((kind) =>
    history?.entries.every((filled) => filled.kind !== kind),
  );
  if (kinds.length === 0) return null;
  return (
    <Card
      title="If you feel up to it"
      subtitle="A few questions on the last 2 weeks. The score joins your summary."
    >
      <Row>
        {kinds.map((kind) => (
          <Button
            key={kind}
            label={`Fill in ${INSTRUMENTS[kind].name}`}
            variant="soft"
            size="small"
            onPress={() => navigation.navigate('Questionnaire', { kind })}
          />
        ))}
      </Row>
    </Card>
  );
}
