from dev.settings import *

ROOT_URLCONF = "dev.e2e_urls"
