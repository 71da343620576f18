import { buildLegalPages } from './buildLegalPages';

describe.each(['terms', 'privacy'])('the %s page', page => {
  const getSections = operator =>
    buildLegalPages({ aiProviderName: null, operator })[page].sections;

  test('names the operator, the contact and the date', () => {
    const operator = {
      name: 'Example Ltd',
      contactEmail: 'help@example.com',
      policyDate: '2027-02-01',
    };

    expect(getSections(operator)['Who we are']).toBe(
      'Dateward is run by Example Ltd.\nContact: help@example.com\nLast updated Feb 1, 2027.',
    );
  });

  test('has no operator section until one is configured', () => {
    const operator = { name: null, contactEmail: null, policyDate: null };

    expect(getSections(operator)).not.toHaveProperty('Who we are');
  });
});
