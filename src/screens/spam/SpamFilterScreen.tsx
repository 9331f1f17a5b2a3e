import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ChipGroup from '../../components/ChipGroup';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/ListGroup';
import PermissionNeeded from '../../components/permissions/PermissionNeeded';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import BlockedItemList from '../../components/spam/BlockedItemList';
import ChannelRow from '../../components/spam/ChannelRow';
import FilterExplanationSheet from '../../components/spam/FilterExplanationSheet';
import RuleList from '../../components/spam/RuleList';
import { useAppSelector } from '../../hooks/useAppStore';
import { SPAM_CHANNELS } from '../../services/spam/spamRules';
import { CHANNEL_PERMISSIONS, selectIsSpamStorageUnreadable } from '../../store/spam/spamSelectors';
import { selectBlockedItems, selectSpamSettings } from '../../store/spam/spamSlice';

export default function SpamFilterScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { enabledChannels, rules } = useAppSelector(selectSpamSettings);
  const items = useAppSelector(selectBlockedItems);
  const isUnreadable = useAppSelector(selectIsSpamStorageUnreadable);
  const [listName, setListName] = useState<'blocked' | 'rules'>('blocked');
  const [isExplaining, setIsExplaining] = useState(false);

  const controls = (
    <>
      {isUnreadable && (
        <Banner
          tone="dangerous"
          icon="alert-circle-outline"
          title={t('spam.unreadable.title')}
          message={t('spam.unreadable.message')}
          actionLabel={t('spam.unreadable.action')}
          onAction={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      )}
      <ListGroup>
        {SPAM_CHANNELS.map((channel) => (
          <ChannelRow key={channel} channel={channel} />
        ))}
      </ListGroup>
      <PermissionNeeded
        kinds={SPAM_CHANNELS.flatMap((channel) =>
          enabledChannels[channel] ? CHANNEL_PERMISSIONS[channel] : [],
        )}
        reasons={{
          sms: t('spam.permissionReasons.sms'),
          contacts: t('spam.permissionReasons.contacts'),
        }}
      />
      {enabledChannels.sms && (
        <AppText variant="caption" isMuted>
          {t('spam.inboxNote')}
        </AppText>
      )}
      <ChipGroup
        isStretched
        label={t('spam.lists.label')}
        options={[
          { value: 'blocked', label: t('spam.lists.blocked', { count: items.length }) },
          { value: 'rules', label: t('spam.lists.rules', { count: rules.length }) },
        ]}
        value={listName}
        onChange={setListName}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('spam.title')}
          subtitle={t('spam.subtitle')}
          onBack={() => navigation.goBack()}
          trailing={
            <IconButton
              icon="information-circle-outline"
              label={t('spam.about.title')}
              onPress={() => setIsExplaining(true)}
            />
          }
        />
      }
    >
      {listName === 'blocked' ? (
        <BlockedItemList header={controls} />
      ) : (
        <RuleList header={controls} />
      )}
      <FilterExplanationSheet isVisible={isExplaining} onDismiss={() => setIsExplaining(false)} />
    </Screen>
  );
}
