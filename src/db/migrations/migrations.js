import journal from './meta/_journal.json';
import m0000 from './0000_initial.sql';
import m0001 from './0001_evidence_triggers.sql';
import m0002 from './0002_jobs_in_progress_triggers.sql';
import m0003 from './0003_record_change_triggers.sql';
import m0004 from './0004_invoice_balance_triggers.sql';
import m0005 from './0005_file_total_triggers.sql';
import m0006 from './0006_customer_search_triggers.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006
    }
  }
  
// SQL checksum: 411e1354300a9d6d
