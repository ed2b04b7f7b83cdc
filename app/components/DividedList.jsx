import { Children, Fragment } from 'react';
import Divider from './Divider';

/** Renders its non-empty children with a divider between each pair. */
const DividedList = ({ inset, children }) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider inset={inset} />}
      {child}
    </Fragment>
  ));

export default DividedList;
