import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CommandSettings from './CommandSettings';
import ContactRow from './ContactRow';
import ContactSheet from './ContactSheet';
import EmptyCard from '../EmptyCard';
import PassphraseBanner from './PassphraseBanner';
import SmsPermissionNeeded from './SmsPermissionNeeded';
import { useAppSelector } from '../../hooks/useAppStore';
import { MAX_CONTACT_COUNT } from '../../services/sms/trustedContact';
import { selectContactStorageStatus, selectTrustedContacts } from '../../store/sms/smsSelectors';
import Banner from '../Banner';
import ConfirmDialog from '../ConfirmDialog';
import StorageBanner from '../home/StorageBanner';
import ListGroup from '../ListGroup';
import SectionHeading from '../SectionHeading';

export default function TrustedContactsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contacts = useAppSelector(selectTrustedContacts);
  const storageStatus = useAppSelector(selectContactStorageStatus);
  const [isAdding, setIsAdding] = useState(false);
  const [editedContactId, setEditedContactId] = useState<string | null>(null);
  const editedContact = contacts.find(({ id }) => id === editedContactId);
  const isFull = contacts.length >= MAX_CONTACT_COUNT;

  if (storageStatus === 'unreadable') {
    return (
      <>
        <SectionHeading title={t('sms.contacts.title')} />
        <Banner
          tone="dangerous"
          icon="chatbubble-outline"
          title={t('sms.commands.notWorking')}
          message={t('sms.contacts.unreadable')}
        />
        <StorageBanner />
      </>
    );
  }
  return (
    <>
      <SectionHeading
        title={t('sms.contacts.title')}
        actionLabel={t('sms.contacts.add')}
        onAction={() => setIsAdding(true)}
      />
      {storageStatus === 'writeFailed' && <StorageBanner />}
      <SmsPermissionNeeded />
      {contacts.length === 0 ? (
        <EmptyCard
          icon="people-outline"
          title={t('sms.contacts.emptyTitle')}
          message={t('sms.contacts.emptyMessage')}
          actionIcon="add"
          actionLabel={t('sms.contacts.addFirst')}
          onAction={() => setIsAdding(true)}
        />
      ) : (
        <PassphraseBanner onSetPassphrase={() => navigation.navigate('SmsCommands')} />
      )}
      <ListGroup>
        {contacts.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            onPress={() => setEditedContactId(contact.id)}
          />
        ))}
      </ListGroup>
      <CommandSettings />

      {isAdding && !isFull && <ContactSheet onClose={() => setIsAdding(false)} />}
      {editedContact && (
        <ContactSheet contact={editedContact} onClose={() => setEditedContactId(null)} />
      )}
      <ConfirmDialog
        isVisible={isAdding && isFull}
        icon="people-outline"
        title={t('sms.contacts.limitTitle')}
        message={t('sms.contacts.limitMessage', { maxCount: MAX_CONTACT_COUNT })}
        confirmLabel={t('common.ok')}
        onConfirm={() => setIsAdding(false)}
      />
    </>
  );
}
