import { createContext, Fragment, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon, type IconGlyph } from './Icon';
import { ListRow } from './ListRow';

interface Wording {
  title: string;
  message?: string;
}

interface Confirmation extends Wording {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Choice<T> extends Wording {
  options: readonly {
    value: T;
    label: string;
    hint?: string;
    icon?: IconGlyph;
    destructive?: boolean;
  }[];
  cancelLabel?: string;
}

interface Dialogs {
  alert: (wording: Wording) => Promise<void>;
  confirm: (question: Confirmation) => Promise<boolean>;
  choose: <const T>(question: Choice<T>) => Promise<T | undefined>;
}

type Ask = <T>(draw: (answer: (value: T) => void) => ReactNode) => Promise<T>;

function dialogsFor(ask: Ask): Dialogs {
  return {
    alert: (wording) =>
      ask<void>((answer) => (
        <Dialog
          {...wording}
          closeButton={false}
          onClose={answer}
          footer={<Button label="OK" onPress={answer} />}
        />
      )),

    confirm: ({ confirmLabel, cancelLabel = 'Cancel', destructive, ...wording }) =>
      ask<boolean>((answer) => (
        <Dialog
          {...wording}
          closeButton={false}
          onClose={() => answer(false)}
          footer={
            <>
              <Button
                label={confirmLabel}
                variant={destructive ? 'destructive' : 'primary'}
                onPress={() => answer(true)}
              />
              <Button label={cancelLabel} variant="text" onPress={() => answer(false)} />
            </>
          }
        />
      )),

    choose: <T,>({ options, cancelLabel = 'Cancel', ...wording }: Choice<T>) =>
      ask<T | undefined>((answer) => (
        <Dialog
          {...wording}
          closeButton={false}
          onClose={() => answer(undefined)}
          footer={
            <Button label={cancelLabel} variant="outline" onPress={() => answer(undefined)} />
          }
        >
          <View>
            {options.map(({ value, label, hint, icon, destructive }, index) => (
              <ListRow
                key={index}
                title={label}
                subtitle={hint}
                chevron={!icon}
                tone={destructive ? 'destructive' : 'text'}
                leading={icon && <Icon icon={icon} tone={destructive ? 'destructive' : 'accent'} />}
                onPress={() => answer(value)}
              />
            ))}
          </View>
        </Dialog>
      )),
  };
}

/** Questions wait their turn, so that two asked at once are both answered. */
function queueInto(update: (change: (queue: ReactNode[]) => ReactNode[]) => void): Ask {
  let asked = 0;
  return (draw) =>
    new Promise((resolve) => {
      const dialog = (
        <Fragment key={asked++}>
          {draw((value) => {
            update((queue) => queue.filter((waiting) => waiting !== dialog));
            resolve(value);
          })}
        </Fragment>
      );
      update((queue) => [...queue, dialog]);
    });
}

const DialogsContext = createContext<Dialogs | null>(null);

export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<ReactNode[]>([]);
  const [dialogs] = useState(() => dialogsFor(queueInto(setQueue)));
  return (
    <DialogsContext value={dialogs}>
      {children}
      {queue[0]}
    </DialogsContext>
  );
}

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) throw new Error('useDialogs needs a DialogProvider above it.');
  return dialogs;
}
