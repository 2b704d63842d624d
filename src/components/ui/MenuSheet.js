import { OptionRow } from './OptionRow';
import { SheetContent } from './SheetContent';
import { useOverlay } from './useOverlay';

/**
 * A sheet of options. Choosing one closes the sheet, then calls the option's `onPress`.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {Array<object | false | null>} props.options Props of OptionRow. Falsy ones are skipped.
 * @param {import('react').ReactNode} [props.children] Drawn under the options.
 */
export function MenuSheet({ title, subtitle, options, children }) {
  const { closeSheet } = useOverlay();
  return (
    <SheetContent title={title} subtitle={subtitle}>
      {options.filter(Boolean).map(({ key, onPress, ...option }) => (
        <OptionRow
          key={key ?? option.title}
          {...option}
          onPress={() => {
            closeSheet();
            onPress();
          }}
        />
      ))}
      {children}
    </SheetContent>
  );
}
