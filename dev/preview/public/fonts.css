/* Each family has a Japanese face of the same weight for the glyphs that Plus Jakarta Sans lacks. */

@font-face {
  font-family: PlusJakartaSans-Regular;
  font-weight: 100 900;
  src:
    local('NotoSansCJKjp-Regular'), local('HiraginoSans-W3'),
    local('YuGothic-Regular');
}

@font-face {
  font-family: PlusJakartaSans-Regular;
  font-weight: 100 900;
  src: url('/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  font-weight: 100 900;
  src:
    local('NotoSansCJKjp-Bold'), local('HiraginoSans-W6'),
    local('YuGothic-Bold');
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  font-weight: 100 900;
  src: url('/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  font-weight: 100 900;
  src:
    local('NotoSansCJKjp-Bold'), local('HiraginoSans-W7'),
    local('YuGothic-Bold');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  font-weight: 100 900;
  src: url('/fonts/PlusJakartaSans-Bold.ttf');
}
