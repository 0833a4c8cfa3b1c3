// A jest.mock replacement for QuantityField. A line renders its quantity field whenever it renders
// itself, so this Profiler sees both.
import { Profiler } from 'react';

const actual = jest.requireActual('../../src/design-system/form/QuantityField');

export const renderedFieldNames = new Set();

export function QuantityField(props) {
  return (
    <Profiler id={props.name} onRender={(name) => renderedFieldNames.add(name)}>
      <actual.QuantityField {...props} />
    </Profiler>
  );
}
