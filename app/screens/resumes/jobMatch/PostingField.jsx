import FormTextField from '../../../components/form/FormTextField';
import PasteButton from '../../../components/form/PasteButton';

/** The field `jobPosting` of `form`. */
const PostingField = ({ form, lineCount }) => (
  <FormTextField
    control={form.control}
    name="jobPosting"
    label="Job posting"
    labelAccessory={
      <PasteButton
        getCurrentText={() => form.getValues('jobPosting')}
        onPaste={(text) =>
          form.setValue('jobPosting', text, { shouldDirty: true, shouldValidate: true })
        }
      />
    }
    lineCount={lineCount}
    scrollEnabled
    numberOfLines={lineCount}
    placeholder="Paste the posting here"
  />
);

export default PostingField;
