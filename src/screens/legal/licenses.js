export const OTHER_CREDITS = [
  {
    title: 'Playfair Display',
    subtitle: '© The Playfair Display Project Authors, SIL Open Font License 1.1',
  },
  { title: 'Inter', subtitle: '© The Inter Project Authors, SIL Open Font License 1.1' },
  { title: 'Ionicons', subtitle: '© Ionic, MIT' },
  {
    title: 'World map',
    subtitle: 'Natural Earth, public domain, through world-atlas (© Michael Bostock, ISC)',
  },
];

export const LICENSE_LINKS = [
  { title: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  { title: 'CC0 1.0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' },
  { title: 'SIL Open Font License 1.1', url: 'https://scripts.sil.org/OFL' },
];

export const MIT_LICENSE_TEXT = `Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:

The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.

THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.`;
