import { MAX_PLANS, setAnswers } from '@bidtayaar/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Hint } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { NameDialog } from '../../components/fields/NameDialog';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/texts';
import { useRuntime, useSaved } from '../../store/hooks';
import { activePlan, livePlans } from '../../store/state';
import { planName } from '../../wording/plans';
import { PlanRow } from './PlanRow';

type Question = { about: 'new' } | { about: 'rename' | 'delete'; id: string; name: string };

export function PlansScreen(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { createPlan, choosePlan, deletePlan, editPlan } = useRuntime();
  const plans = useSaved((state) => state.plans);
  const activeId = useSaved((state) => activePlan(state).id);
  const [question, setQuestion] = useState<Question | null>(null);
  const live = livePlans(plans);
  const close = (): void => setQuestion(null);
  const naming = { label: t('plans.name'), field: 'planName', onClose: close } as const;

  return (
    <Screen title={t('plans.title')}>
      <Hint>{t('plans.intro')}</Hint>
      {live.length < MAX_PLANS ? (
        <Button icon="add" label={t('plans.new')} onPress={() => setQuestion({ about: 'new' })} />
      ) : (
        <Notice text={t('plans.full', { max: MAX_PLANS })} />
      )}
      {live.map((plan) => {
        const name = planName(t, plan, plans);
        return (
          <PlanRow
            key={plan.id}
            plan={plan}
            name={name}
            isActive={plan.id === activeId}
            onAsk={(about) => setQuestion({ about, id: plan.id, name })}
            onChoose={() => {
              choosePlan(plan.id);
              navigation.goBack();
            }}
          />
        );
      })}

      {question?.about === 'new' && (
        <NameDialog
          {...naming}
          title={t('plans.new')}
          initial=""
          onSave={(name) => {
            createPlan(name);
            navigation.goBack();
          }}
        />
      )}
      {question?.about === 'rename' && (
        <NameDialog
          {...naming}
          title={t('plans.rename')}
          initial={question.name}
          onSave={(name) => editPlan(setAnswers('plan', { name }), question.id)}
        />
      )}
      {question?.about === 'delete' && (
        <ConfirmDialog
          title={t('plans.deleteTitle')}
          body={t('plans.deleteBody', { name: question.name })}
          confirmLabel={t('common.delete')}
          onClose={close}
          onConfirm={() => {
            deletePlan(question.id);
            close();
          }}
        />
      )}
    </Screen>
  );
}
