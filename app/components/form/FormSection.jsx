import Surface from '../Surface';

const FormSection = ({ children }) => <Surface className="gap-3 p-4">{children}</Surface>;

export default FormSection;
