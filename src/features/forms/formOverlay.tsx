import { Oval, Rect } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { AsyncPicture, reportDrawingError } from '../../canvas/drawing/AsyncPicture';
import { getWidgetAppearance } from '../../domain/forms/widgetAppearance';
import { IDENTITY_MATRIX } from '../../domain/geometry/matrix';
import { getContentToPageMatrix } from '../../domain/geometry/pageGeometry';
import { lightColors } from '../../ui/theme/tokens';
import type { FieldWidget, FormStore } from './FormStore';
import {
  getButtonState,
  loadPatchPicture,
  loadValuePicture,
} from '../../canvas/scene/widgetPictures';
import type { PageOverlay } from '../../canvas/scene/PageOverlay';

const TINT_COLOR = '#1f9d63';
const TINT_OPACITY = { empty: 0.15, filled: 0.06 };

interface WidgetProps extends FieldWidget {
  readonly store: FormStore;
  readonly pixelsPerPoint: number;
}

function ChangedWidget(props: WidgetProps & { readonly value: string }): ReactNode {
  const { store, field, widget, value, pixelsPerPoint } = props;
  const { pdf, engine, editor } = store;
  const buttonState = getButtonState(widget, value);
  const loadPatch = useCallback(
    () => loadPatchPicture(editor.tileServices, pdf, widget, buttonState, pixelsPerPoint),
    [editor, pdf, widget, buttonState, pixelsPerPoint],
  );
  const loadValue = useCallback(
    () => loadValuePicture(engine, getWidgetAppearance(field, widget, value), widget.textColor),
    [engine, field, widget, value],
  );
  return (
    <>
      <AsyncPicture loadPicture={loadPatch} matrix={IDENTITY_MATRIX} onError={reportDrawingError} />
      {buttonState === null && (
        <AsyncPicture
          loadPicture={loadValue}
          matrix={getContentToPageMatrix(widget.rect)}
          onError={reportDrawingError}
        />
      )}
    </>
  );
}

const WidgetNode = observer(function WidgetNode(props: WidgetProps): ReactNode {
  const { store, field, widget } = props;
  const { value, formattedValue = value, problem } = store.results.getResult(field);
  // An incomplete value is rejected too, but stays on the page while it is typed.
  const typedValue =
    problem && store.focus?.field === field ? store.values.getEnteredValue(field) : null;
  const opacity = value ? TINT_OPACITY.filled : TINT_OPACITY.empty;
  const color = store.results.getProblem(field) ? lightColors.danger : TINT_COLOR;
  const Tint = field.type === 'radio' ? Oval : Rect;
  return (
    <>
      {(typedValue ?? value) !== field.fileValue && (
        <ChangedWidget {...props} value={typedValue ?? formattedValue} />
      )}
      {store.isFillable(field) && <Tint rect={widget.rect} color={color} opacity={opacity} />}
    </>
  );
});

/** Draws the fields under the user's marks. */
export function createFormOverlay(store: FormStore): PageOverlay {
  return {
    renderPageLayer(layer, { pageIndex, pixelsPerPoint }) {
      if (layer !== 'images') return null;
      const sharedProps = { store, pixelsPerPoint };
      return (
        <>
          {store.listWidgets(pageIndex).map((props) => (
            <WidgetNode key={props.widget.annotationIndex} {...sharedProps} {...props} />
          ))}
          {store.listSignatureWidgets(pageIndex).map(({ annotationIndex, rect }) => (
            <Rect
              key={annotationIndex}
              rect={rect}
              color={TINT_COLOR}
              opacity={TINT_OPACITY.empty}
            />
          ))}
        </>
      );
    },
  };
}
