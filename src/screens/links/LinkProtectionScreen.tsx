import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../components/ChipGroup';
import AllowedSiteList from '../../components/links/AllowedSiteList';
import BlockedLinkList from '../../components/links/BlockedLinkList';
import LinkCoverageSheet from '../../components/links/LinkCoverageSheet';
import { STATUS_TONES } from '../../components/links/statusTones';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import PermissionNeeded from '../../components/permissions/PermissionNeeded';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SwitchRow from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectLinkProtectionStatus } from '../../store/links/linkSelectors';
import {
  linkProtectionToggled,
  selectLinkBlocks,
  selectLinkSettings,
} from '../../store/links/linksSlice';

export default function LinkProtectionScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLinkProtectionStatus);
  const blocks = useAppSelector(selectLinkBlocks);
  const { isEnabled, allowlist } = useAppSelector(selectLinkSettings);
  const [listName, setListName] = useState<'blocked' | 'allowed'>('blocked');
  const [isCoverageVisible, setIsCoverageVisible] = useState(false);

  const listHeader = (
    <>
      <ListGroup>
        <SwitchRow
          icon="link-outline"
          tone={STATUS_TONES[status]}
          title={t('links.toggle')}
          subtitle={t(`links.status.${status}`)}
          value={isEnabled}
          onValueChange={(value) => dispatch(linkProtectionToggled(value))}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('links.about.title')}
          subtitle={t('links.about.summary')}
          onPress={() => setIsCoverageVisible(true)}
        />
      </ListGroup>
      <PermissionNeeded
        kinds={['accessibility']}
        reasons={{ accessibility: t('links.permissionReason') }}
      />
      <ChipGroup
        label={t('links.lists.label')}
        options={[
          { value: 'blocked', label: t('links.lists.blocked', { count: blocks.length }) },
          { value: 'allowed', label: t('links.lists.allowed', { count: allowlist.length }) },
        ]}
        value={listName}
        onChange={setListName}
        isStretched
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('links.title')}
          subtitle={t('links.subtitle')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {listName === 'blocked' ? (
        <BlockedLinkList header={listHeader} />
      ) : (
        <AllowedSiteList header={listHeader} />
      )}
      <LinkCoverageSheet
        isVisible={isCoverageVisible}
        onDismiss={() => setIsCoverageVisible(false)}
      />
    </Screen>
  );
}
