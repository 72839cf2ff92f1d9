import type { HelpRequest } from '@bidtayaar/core/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { FailureNotice } from '../../../components/Notice';
import { Tag } from '../../../components/Tag';
import { showToast } from '../../../components/toasts';
import { useTask } from '../../../components/useTask';
import { useTexts } from '../../../i18n/texts';
import { useRuntime } from '../../../store/hooks';
import { space } from '../../../theme';
import { formatDay } from '../../../wording/dates';

const STATUS_TONES = {
  submitted: 'info',
  acknowledged: 'good',
  closed: 'neutral',
  withdrawn: 'neutral',
} as const;

export function RequestRow({
  request,
  onChanged,
}: {
  request: HelpRequest;
  onChanged(request: HelpRequest): void;
}): ReactNode {
  const { t } = useTexts();
  const { api, authorised } = useRuntime().cloud();
  const task = useTask();
  const { id, type, status, reference, createdAt } = request;

  async function withdraw(): Promise<void> {
    onChanged(await authorised((token) => api.withdrawHelp(token, id)));
    showToast(t('help.withdrawn'));
  }

  return (
    <View testID="help-request" style={[layout.divided, styles.row]}>
      <View style={layout.ends}>
        <AppText bold>{t(`help.type.${type}`)}</AppText>
        <Tag tone={STATUS_TONES[status]} label={t(`help.status.${status}`)} />
      </View>
      <View style={layout.ends}>
        <Hint>{`${formatDay(t, createdAt)} · ${reference}`}</Hint>
        {status !== 'withdrawn' && (
          <Button
            look="link"
            label={t('help.withdraw')}
            accessibilityHint={reference}
            busy={task.busy}
            onPress={() => task.run(withdraw)}
          />
        )}
      </View>
      <FailureNotice error={task.error} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
