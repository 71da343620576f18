version: '2'

run:
  tests: true

linters:
  # The standard set is errcheck, govet, ineffassign, staticcheck and unused.
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - lll
    - modernize
    - nilerr
    - revive
    - testifylint
    - thelper
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!${config-path}/dev/**']
          deny:
            - pkg: dateward/server/dev
              desc: nothing from dev/ may reach the production binary
    lll:
      line-length: 120
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - gofumpt
    - goimports
  settings:
    gofumpt:
      module-path: dateward/server
    goimports:
      local-prefixes:
        - dateward/server
