-- Sanitised HTML, of which description is the plain text.
ALTER TABLE course ADD description_html text;
