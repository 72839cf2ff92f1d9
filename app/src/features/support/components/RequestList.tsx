import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hint } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FailureNotice } from '../../../components/Notice';
import { Spinner } from '../../../components/Spinner';
import { useTexts } from '../../../i18n/texts';
import type { HelpRequests } from '../useHelpRequests';
import { RequestRow } from './RequestRow';

export function RequestList({ requests, isLoading, error, load, put }: HelpRequests): ReactNode {
  const { t } = useTexts();
  return (
    <Card title={t('help.listTitle')}>
      {isLoading && <Spinner />}
      <FailureNotice error={error} onRetry={load} />
      {requests?.length === 0 && <Hint>{t('help.none')}</Hint>}
      {requests && requests.length > 0 && (
        <View>
          <FlashList
            data={requests}
            scrollEnabled={false}
            keyboardShouldPersistTaps="handled"
            keyExtractor={(request) => request.id}
            // Keyed, so that a recycled row does not carry another request's error.
            renderItem={({ item }) => <RequestRow key={item.id} request={item} onChanged={put} />}
          />
        </View>
      )}
    </Card>
  );
}
