import { isInTurn, possibleAt, STEP_PERMISSIONS } from '@pos/domain/instructions';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, Row, Text } from '../../../components';
import { uuid } from '../../../platform';
import { client, useApiMutation, useCan, useOnline, useSession } from '../../../stores';
import SlipSheet from './SlipSheet';

/** The two ways to end an instruction without its goods. Both ask the server, which may know of a shipment. */
const ENDINGS = [
  { name: 'cancel', action: 'cancel', isPossible: (instruction) => isInTurn(instruction, 'cancel') },
  {
    name: 'closeShort',
    action: 'receive',
    body: { lines: [], final: true },
    isPossible: ({ stage }) => stage === 'partlyReceived',
  },
];

export default function Actions({ instruction }) {
  const { t } = useTranslation();
  const can = useCan();
  const isOnline = useOnline();
  const [showsSlip, setShowsSlip] = useState(false);
  const { id } = instruction;
  const work = possibleAt(instruction, useSession().store.id);
  const ending = ENDINGS.find(({ action, isPossible }) => isPossible(instruction) && can(STEP_PERMISSIONS[action]));
  const end = useApiMutation(({ action, body }) =>
    client.api.post(`/instructions/${id}/${action}`, { id: uuid(), ...body }),
  );

  async function askToEnd() {
    const label = t(`instructions.${ending.name}`);
    const question = {
      title: label,
      message: t(`instructions.${ending.name}Question`),
      confirmLabel: label,
      danger: true,
    };
    if (await confirm(question)) end.mutate(ending);
  }

  return (
    <>
      <Row>
        <Button
          grow
          variant="secondary"
          icon="print"
          label={t('instructions.slip')}
          onPress={() => setShowsSlip(true)}
        />
        {ending && (
          <Button
            grow
            variant="dangerOutline"
            label={t(`instructions.${ending.name}`)}
            disabled={!isOnline}
            loading={end.isPending}
            onPress={askToEnd}
          />
        )}
      </Row>
      {ending && !isOnline && (
        <Text variant="caption" align="right">
          {t('common.needsConnection')}
        </Text>
      )}
      {work && can(STEP_PERMISSIONS[work]) && (
        <Button
          size="large"
          icon="barcode"
          label={t(`instructions.start.${work}`)}
          onPress={() => router.push({ pathname: '/instructions/work', params: { id } })}
        />
      )}
      {showsSlip && <SlipSheet instruction={instruction} onClose={() => setShowsSlip(false)} />}
    </>
  );
}
