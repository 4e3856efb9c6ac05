import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { PendingTag } from '@/components/common/PendingTag';
import { Problem } from '@/components/form/FieldFrame';
import { CharacterCount } from '@/components/form/TextField';
import { Inline, Stack } from '@/components/layout/Stack';
import { space } from '@/constants/measures';
import { palette, tones } from '@/constants/palette';
import { typeScale } from '@/constants/typeScale';
import type { HeldPet } from '@/features/pets';
import { OtherVersions } from '@/features/syncStatus';
import { useMemberSelector } from '@/services/store';
import type { MemberState } from '@/services/store';
import { selectSync, useRecord } from '@/sync';

import { useTributeBody } from '../hooks/useTributeBody';
import type { TributeWriter } from '../services/TributeWriter';
import { WritingPrompt } from './WritingPrompt';

type Props = { pet: HeldPet; writer: TributeWriter };

const MIN_INPUT_HEIGHT = 81;

// The character count is a distraction, so it is hidden below 90% of the limit.
const CHARACTER_COUNT_THRESHOLD = MOST_CHARACTERS.tribute * 0.9;

function selectIsSyncBlocked(state: MemberState): boolean {
  return !state.session.online || state.session.expired || selectSync(state).trouble !== null;
}

export function TributeEditor({ pet, writer }: Props): ReactNode {
  const { t } = useTranslation();
  const { id: petId, name } = pet;
  const { record } = useRecord('tribute', { petId });
  const { text, isSaved, errorMessage, changeText, flushDraft } = useTributeBody(petId, writer);
  const [isFocused, setIsFocused] = useState(false);
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const isSyncBlocked = useMemberSelector(selectIsSyncBlocked);
  // While sync is working, the tag would flicker on every autosave.
  const isPendingTagVisible = isSyncBlocked || record?.refusal !== undefined;

  function handleBlur(): void {
    setIsFocused(false);
    flushDraft();
  }

  return (
    <Stack gap="tight">
      <View style={[styles.inputFrame, isFocused && styles.focusedFrame]}>
        <TextInput
          multiline
          scrollEnabled={false}
          aria-label={t('tribute.bodyLabel', { name })}
          placeholder={t('tribute.bodyPlaceholder', { name })}
          placeholderTextColor={palette.quiet}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
        />
      </View>
      <Problem message={errorMessage ?? record?.refusal?.message} />
      <Inline spread wrap>
        <Copy variant="small">
          {t(isSaved && text && !isFocused ? 'tribute.saved' : 'tribute.autosaveHint')}
        </Copy>
        {isPendingTagVisible && <PendingTag of={record} />}
        {text.length > CHARACTER_COUNT_THRESHOLD && (
          <CharacterCount text={text} most={MOST_CHARACTERS.tribute} />
        )}
        <ActionButton
          variant="link"
          label={t(isPromptVisible ? 'tribute.hidePrompt' : 'tribute.showPrompt')}
          onPress={() => setIsPromptVisible(!isPromptVisible)}
        />
      </Inline>
      {isPromptVisible && <WritingPrompt petName={name} />}
      {record && <OtherVersions kind="tribute" record={record} readOnly={!isSaved} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  inputFrame: {
    paddingBottom: space.medium,
    borderBottomWidth: space.hair,
    borderBottomColor: palette.cardBorder,
  },
  focusedFrame: { borderBottomColor: tones.remembered.ink },
  input: {
    ...typeScale.reading,
    minHeight: MIN_INPUT_HEIGHT,
    padding: 0,
    textAlignVertical: 'top',
  },
});
