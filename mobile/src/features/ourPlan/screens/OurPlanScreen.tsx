import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { BlankSlate } from '@/components/common/BlankSlate';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { ToggleRow } from '@/components/common/ToggleRow';
import { Page } from '@/components/layout/Page';
import { GuidanceWait } from '@/features/guidance';
import { PetGone, usePet } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { usePdfExport } from '@/features/printing';
import type { StackProps } from '@/types/routes';

import { usePlanSections } from '../hooks/usePlanSections';
import { buildPlanDocument } from '../pdf/planDocument';
import { UNANSWERED_SECTION_ID } from '../planSection';
import type { PlanSection } from '../planSection';

function PlanExportForm({ pet, sections }: { pet: HeldPet; sections: PlanSection[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportPdf = usePdfExport();
  const [excludedIds, setExcludedIds] = useState([UNANSWERED_SECTION_ID]);
  const includedSections = sections.filter(({ id }) => !excludedIds.includes(id));

  function setIncluded(sectionId: string, isIncluded: boolean): void {
    const otherIds = excludedIds.filter((id) => id !== sectionId);
    setExcludedIds(isIncluded ? otherIds : [...otherIds, sectionId]);
  }

  return (
    <Page
      title={t('ourPlan.title')}
      footer={
        <ActionButton
          glyph="share-outline"
          label={t('printing.share')}
          disabled={includedSections.length === 0}
          onPress={() => exportPdf((context) => buildPlanDocument(context, pet, includedSections))}
        />
      }
    >
      <Copy variant="quiet">{t('ourPlan.intro', { name: pet.name })}</Copy>
      <Card title={t('ourPlan.include')}>
        {sections.map(({ id, title, items }) => (
          <ToggleRow
            key={id}
            title={title}
            detail={t('ourPlan.itemCount', { count: items.length })}
            value={!excludedIds.includes(id)}
            onChange={(isIncluded) => setIncluded(id, isIncluded)}
          />
        ))}
      </Card>
      {pet.isOwn && pet.status === 'living' && !pet.vetPhone && (
        <Card tone="outline">
          <ListRow
            glyph="call-outline"
            title={t('help.addNumbers')}
            detail={t('ourPlan.phoneNumbersHint')}
            onPress={() => navigation.navigate('VetNumbers', { petId: pet.id })}
          />
        </Card>
      )}
    </Page>
  );
}

function PetPlan({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = usePlanSections(pet);
  if (sections?.some(({ id }) => id !== UNANSWERED_SECTION_ID)) {
    return <PlanExportForm pet={pet} sections={sections} />;
  }

  return (
    <Page title={t('ourPlan.title')}>
      {sections ? (
        <BlankSlate
          glyph="document-text-outline"
          title={t('ourPlan.empty')}
          body={t('ourPlan.emptyBody', { name: pet.name })}
          action={{ label: t('ourPlan.openChecklist'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <GuidanceWait />
      )}
    </Page>
  );
}

export function OurPlanScreen({ route }: StackProps<'OurPlan'>): ReactNode {
  const pet = usePet(route.params.petId);
  return pet ? <PetPlan pet={pet} /> : <PetGone />;
}
