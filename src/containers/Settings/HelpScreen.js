import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import Caption from '../../components/Caption';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import HelpTopic from './HelpTopic';

function HelpScreen() {
  const { t } = useTranslation('help');
  const sections = t('sections', { returnObjects: true });

  return (
    <Screen title={t('profile:screens.Help')}>
      <ScrollContent>
        {sections.map(({ title, topics }) => (
          <Fragment key={title}>
            <SectionHeader title={title} />
            <RowGroup>
              {topics.map(topic => (
                <HelpTopic key={topic.question} {...topic} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
        <Caption>{t('credits')}</Caption>
      </ScrollContent>
    </Screen>
  );
}

export default HelpScreen;
