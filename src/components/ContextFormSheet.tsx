import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import type { Context } from '../../common/api/types';
import { CONTEXT_COLORS } from '../../common/colors';
import { MAX_CONTEXT_NAME_LENGTH } from '../../common/limits';
import { InputError } from '../../common/sync/validation';
import { useContexts } from '../hooks/useContexts';
import { useLibraryActions } from '../hooks/useLibrary';
import { createThemedStyles, radii, sizes } from '../theme';
import { getErrorText } from '../utils/errorText';
import { createTextSchema } from '../utils/validation';
import { ContextDot } from './ContextDot';
import { FormField } from './FormField';
import { FormSheet } from './FormSheet';
import { SwitchRow } from './SwitchRow';
import { Touchable } from './Touchable';

const schema = z.object({
  name: createTextSchema(MAX_CONTEXT_NAME_LENGTH),
  colour: z.string(),
  isExcludedFromAi: z.boolean(),
});

interface ContextFormSheetProps {
  /** The context to edit. Without it the sheet creates one. */
  context?: Context;
  onClose: () => void;
  onCreate?: (contextId: string) => void;
  children?: ReactNode;
}

export function ContextFormSheet({
  context,
  onClose,
  onCreate,
  children,
}: ContextFormSheetProps): ReactElement {
  const styles = useStyles();
  const actions = useLibraryActions();
  const usedColours = useContexts().data?.map(({ colour }) => colour) ?? [];
  const unusedColor = CONTEXT_COLORS.find(({ value }) => !usedColours.includes(value));
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: context ?? {
      name: '',
      colour: (unusedColor ?? CONTEXT_COLORS[0]).value,
      isExcludedFromAi: false,
    },
  });
  const { isDirty, dirtyFields } = formState;

  const saveContext = handleSubmit(async (values) => {
    try {
      if (context) {
        // An untouched field must not undo what another device changed while the sheet was open.
        const changes = Object.entries(values).filter(([field]) => field in dirtyFields);
        await actions.updateContext(context.id, Object.fromEntries(changes));
      } else {
        const contextId = await actions.createContext(values);
        onCreate?.(contextId);
      }
      onClose();
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      setError('name', { message: getErrorText(error) });
    }
  });

  return (
    <FormSheet
      title={context ? 'Edit context' : 'New context'}
      submitLabel={context ? 'Save' : 'Create context'}
      isDirty={isDirty}
      onSubmit={saveContext}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="A client, a project, a course"
        autoFocus={!context}
      />
      <Controller
        control={control}
        name="colour"
        render={({ field }) => (
          <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
            {CONTEXT_COLORS.map(({ name, value }) => (
              <Touchable
                key={value}
                role="radio"
                aria-label={name}
                aria-checked={value === field.value}
                onPress={() => field.onChange(value)}
                style={styles.swatch}
              >
                <View style={[styles.ring, value === field.value && styles.selectedRing]}>
                  <ContextDot colour={value} size={26} />
                </View>
              </Touchable>
            ))}
          </View>
        )}
      />
      <Controller
        control={control}
        name="isExcludedFromAi"
        render={({ field }) => (
          <SwitchRow
            label="Keep away from AI"
            description="Its items are never sent to the AI provider"
            isOn={field.value}
            onChange={field.onChange}
            hasDivider={false}
          />
        )}
      />
      {children}
    </FormSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.textPrimary },
}));
