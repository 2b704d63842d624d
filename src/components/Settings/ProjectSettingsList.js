import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { describeTimeZone } from '../../domain/timeZones';
import { useIsAdmin } from '../../hooks/useProjectData';
import { spacing } from '../../theme';
import { ExportProjectRow } from '../Import/ExportProjectRow';
import { ImportProjectRow } from '../Import/ImportProjectRow';
import { Columns, EmptyState, usePageStyle } from '../ui';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

/** @param {{project: object}} props The open project. */
export function ProjectSettingsList({ project }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const pageStyle = usePageStyle();
  const isAdmin = useIsAdmin();
  const { city, region } = describeTimeZone(project.timeZone);
  const openForm = (routeName) => navigation.navigate(routeName, { project });

  if (!isAdmin) {
    return (
      <EmptyState
        isScrollable
        icon="lock"
        title={t('project.adminsOnly')}
        message={t('project.askAdmin')}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={pageStyle}>
      <Columns columnGap={spacing.lg}>
        <SettingsSection title={t('project.general')}>
          <SettingsRow
            needsConnection
            icon="folder"
            title={t('workspaces:projects.name')}
            subtitle={project.name}
            onPress={() => openForm('ProjectName')}
          />
          <SettingsRow
            needsConnection
            icon="globe"
            title={t('timeZone.title')}
            subtitle={[city, region].filter(Boolean).join(' · ')}
            onPress={() => openForm('TimeZone')}
          />
        </SettingsSection>
        <SettingsSection title={t('import:section')}>
          <ImportProjectRow />
          <ExportProjectRow />
        </SettingsSection>
        <SettingsSection title={t('project.permanent')}>
          <SettingsRow
            isDestructive
            needsConnection
            icon="trash-2"
            title={t('deleteProject.title')}
            subtitle={t('deleteProject.summary')}
            onPress={() => openForm('DeleteProject')}
          />
        </SettingsSection>
      </Columns>
    </ScrollView>
  );
}
